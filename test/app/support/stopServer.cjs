const { once } = require('node:events');

// The server takes a while to close its workers and delete its data, and Jest cannot exit before its child has.
module.exports = async () => {
  const child = globalThis.sampleServer;
  if (!child.connected) return;
  child.disconnect();
  await once(child, 'exit');
};
