// CommonJS, because app.config.js applies the same rule at build time.
const parseApiUrl = (value, { isRelease }) => {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  const schemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!schemes.some((scheme) => apiUrl.startsWith(scheme))) {
    throw new Error(`EXPO_PUBLIC_API_URL "${apiUrl}" must start with ${schemes.join(' or ')}`);
  }
  return apiUrl;
};

module.exports = { parseApiUrl };
