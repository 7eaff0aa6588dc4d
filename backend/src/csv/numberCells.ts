import { CellError } from './errors';
import type { CellParser } from './row';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const CURRENCY_PATTERN = /^([A-Z]{3}|[A-Z]{0,2}\p{Sc}|kr\.?) ?| ?([A-Z]{3}|\p{Sc}|kr\.?|円)$/gu;
// An integer part, optionally in groups of three digits, then a fraction after another separator.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/;
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Replaces full-width digits, no-break spaces and the typographic minus sign. */
function toAsciiNumber(text: string): string {
  return text.normalize('NFKC').replace('\u2212', '-');
}

/** For values below 1,000, where a comma or a point can only be the decimal separator. */
export function createDecimalParser(min: number, max: number): CellParser<number> {
  return (text) => {
    const asciiText = toAsciiNumber(text);
    const value = DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : NaN;
    if (value >= min && value <= max) return value;
    throw new CellError(`is not a number from ${min} to ${max}`);
  };
}

/** Accepts "12" and "12.0". "1.000" and "1,000" are refused: either can mean 1 or 1000. */
export function createIntegerParser(min: number, max: number): CellParser<number> {
  return (text) => {
    const asciiText = toAsciiNumber(text);
    const isNumber = DECIMAL_PATTERN.test(asciiText) && !AMBIGUOUS_AMOUNT_PATTERN.test(asciiText);
    const value = isNumber ? Number(asciiText.replace(',', '.')) : NaN;
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new CellError(`is not a whole number from ${min} to ${max}`);
  };
}

function parseAmount(text: string, fractionDigits: number): number {
  const asciiText = toAsciiNumber(text);
  const digits = asciiText.replace(CURRENCY_PATTERN, '');
  if (AMBIGUOUS_AMOUNT_PATTERN.test(digits)) {
    const wholeDigits = digits.replace(/\D/, '');
    if (fractionDigits === 0 || /[$£] ?\d+,/.test(asciiText)) return Number(wholeDigits);
    if (fractionDigits === 3 && digits.includes('.')) return Number(digits);
    throw new CellError(`is ambiguous. Write ${wholeDigits}, or a price with two decimals`);
  }
  const [, integerPart, groupSeparator, decimalSeparator, fraction = '0'] =
    AMOUNT_PATTERN.exec(digits) ?? [];
  if (!integerPart || (decimalSeparator && decimalSeparator === groupSeparator)) {
    throw new CellError('is not a price such as 68 or $68.00');
  }
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

/**
 * Parses "68", "$68.00" or "1.234,50 €" to the smallest unit of a currency that has
 * `fractionDigits` decimals. The currency sign or code in the cell is not validated.
 */
export function createPriceParser(fractionDigits: number): CellParser<number> {
  return (text) => {
    const amount = parseAmount(text, fractionDigits);
    const minorUnits = Math.round(amount * 10 ** fractionDigits);
    if (!Number.isSafeInteger(minorUnits)) throw new CellError('is too large for a price');
    if (minorUnits / 10 ** fractionDigits !== amount) {
      throw new CellError(`has more than the currency's ${fractionDigits} decimals`);
    }
    return minorUnits;
  };
}
