const { fork } = require('node:child_process');
const events = require('node:events');

/** The real server runs in a process of its own, out of reach of React Native's mocks. */
module.exports = async () => {
  globalThis.server = fork(require.resolve('./serve.ts'), { execArgv: ['--import', 'tsx'] });
  const [message] = await Promise.race([
    events.once(globalThis.server, 'message'),
    events.once(globalThis.server, 'exit'),
  ]);
  if (!message?.url) throw new Error('The server did not start.');
  process.env.EXPO_PUBLIC_API_URL = message.url;
  process.env.SCREEN_CASES = JSON.stringify(message.screenCases);
  // expo/fetch is a native module. This keeps Node's global fetch, which msw intercepts.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
};
