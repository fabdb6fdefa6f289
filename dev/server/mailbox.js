/** Keeps mail instead of sending it. */
export function createMailbox() {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push({ ...message, sentAt: new Date() });
    },
    lastTo: (address) => messages.findLast(({ to }) => to === address),
  };
}
