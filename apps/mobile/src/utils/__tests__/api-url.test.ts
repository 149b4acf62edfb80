import { parseApiUrl } from '../api-url';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example/', { isHttpAllowed: false })).toBe('https://api.example');
});

it('refuses HTTP in a release build', () => {
  expect(() => parseApiUrl('http://api.example', { isHttpAllowed: false })).toThrow('https://');
});

it('names the variable when it is unset', () => {
  expect(() => parseApiUrl(undefined, { isHttpAllowed: true })).toThrow('EXPO_PUBLIC_API_URL');
});
