import { startRazorpayMock } from './razorpayMock';

// The entry of a forked process. It sends its parent the settings that select the mock.
const { variables } = await startRazorpayMock();
process.send!(variables);
