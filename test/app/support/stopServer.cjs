module.exports = () => globalThis.sampleServer.disconnect();
