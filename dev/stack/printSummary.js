export const printSummary = (valuesByLabel) => {
  const labelWidth = Math.max(...Object.keys(valuesByLabel).map((label) => label.length));
  const lines = Object.entries(valuesByLabel).map(
    ([label, value]) => `  ${label.padEnd(labelWidth)}  ${value}`,
  );
  console.log(['', 'Field Job Photo is running. Ctrl-C stops it.', '', ...lines, ''].join('\n'));
};

export const describeLogins = (logins) =>
  Object.fromEntries(
    logins.map(({ role, email, password }) => [`Sign in as ${role}`, `${email} / ${password}`]),
  );
