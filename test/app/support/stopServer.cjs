const events = require('node:events');

module.exports = async () => {
  globalThis.server.disconnect();
  await events.once(globalThis.server, 'exit');
};
