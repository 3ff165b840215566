import { startRazorpayMock } from './razorpayMock';

// The entry of a forked process. It sends its parent the settings that select the mock.
const { options } = await startRazorpayMock();
process.send!({
  RAZORPAY_API_URL: options.apiUrl,
  RAZORPAY_KEY_ID: options.keyId,
  RAZORPAY_KEY_SECRET: options.keySecret,
  RAZORPAY_WEBHOOK_SECRET: options.webhookSecret,
});
