/** Applies the normalization that the server applies to every text input. */
export function normalizeText(text: string) {
  return text.trim().normalize('NFC');
}

/** Returns the length that the server sees: code points after normalization. */
export function countCharacters(text: string) {
  return [...normalizeText(text)].length;
}

export function formatPartnerNames(partnerNames: readonly string[]) {
  return partnerNames.join(' & ');
}
