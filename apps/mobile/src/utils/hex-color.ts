/** Returns `input` as #rrggbb, or null. The # is optional, and three digits are expanded. */
export function parseHexColor(input: string) {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(input.replace(/\s/g, '').toLowerCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
