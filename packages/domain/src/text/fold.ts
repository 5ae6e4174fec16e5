/** Letters that Unicode does not split into a base letter and an accent. */
const plainSpelling: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** The form in which text is compared: lower case, without accents or the Catalan middle dot. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00b7\u2027]/g, '')
    .replace(/[ßæœøđłıς]/g, (letter) => plainSpelling[letter] ?? letter)
    .replace(/[‘’]/g, "'");
}
