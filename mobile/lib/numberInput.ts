/** Null for an empty field, and NaN for text that is not a number. Accepts a decimal comma. */
export function parseNumberInput(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}
