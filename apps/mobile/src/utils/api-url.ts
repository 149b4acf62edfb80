/** Validates EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, options: { isHttpAllowed: boolean }) {
  const schemes = options.isHttpAllowed ? ['https://', 'http://'] : ['https://'];
  if (!value || !schemes.some((scheme) => value.startsWith(scheme))) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${schemes.join(' or ')}: value=${value}`);
  }
  return value.replace(/\/+$/, '');
}
