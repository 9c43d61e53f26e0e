const CODE_PATTERN = /(?<!\S)\d{6}\b/;

/** Holds every message that the server sent, with the sign-in code that it contains, if any. */
export const createInbox = ({ onMessage } = {}) => {
  const messages = [];
  return {
    addMessage: (fields) => {
      const message = { ...fields, code: fields.text.match(CODE_PATTERN)?.[0] ?? null };
      messages.push(message);
      onMessage?.(message);
    },
    listMessages: (address) =>
      messages.filter(({ to }) => !address || to.toLowerCase() === address.toLowerCase()),
  };
};

export const printMessage = ({ to, subject, text, code }) => {
  const summary = code
    ? `sign-in code ${code}`
    : [subject, ...(text.match(/https?:\/\/\S+/) ?? [])].join(' ');
  console.log(`[mail] ${to}: ${summary}`);
};
