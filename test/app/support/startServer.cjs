const { fork } = require('node:child_process');

module.exports = async () => {
  const child = fork(require.resolve('./sampleServer.js'));
  globalThis.sampleServer = child;
  process.env.SAMPLE_SERVER_URL = await new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The sample server did not start')));
  });
};
