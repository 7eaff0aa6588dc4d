import { describe, expect, test } from 'vitest';
import {
  createChoiceParser,
  createDecimalParser,
  createIntegerParser,
  createPriceParser,
  createTextParser,
  parseDateCell,
  parseTimeCell,
  readCsv,
} from '../src/csv';

const COLUMNS = { required: ['name', 'stroke_index'], optional: ['rating'] };

function readRows(text: string) {
  return readCsv(text, COLUMNS).map((row) => [
    row.getRequired('name', createTextParser(40)),
    row.getRequired('stroke_index', createIntegerParser(1, 18)),
    row.getOptional('rating', createDecimalParser(15, 95)),
  ]);
}

describe('readCsv', () => {
  test.each([
    ['a clean file', 'name,stroke_index,rating\nCafé,7,71.5\nB,8,\n'],
    ['a byte-order mark', '\uFEFFname,stroke_index,rating\nCafé,7,71.5\nB,8,'],
    ['mixed line ends', 'name,stroke_index,rating\r\nCafé,7,71.5\rB,8,\n'],
    ['semicolons and decimal commas', 'name;stroke_index;rating\nCafé;7;71,5\nB;8;'],
    ['tabs with an empty first cell', 'rating\tname\tstroke_index\n71.5\tCafé\t7\n\tB\t8'],
    ['headers in another case and order', 'RATING,Stroke Index ,Name\n71.5,7,Café\n,8,B'],
    ['a title above the header', 'Cards, 2027\n\nname;stroke_index;rating\nCafé;7;71.5\nB;8;'],
    ['empty rows', 'name,stroke_index,rating\n\nCafé,7,71.5\n,,\n  \nB,8\n,,\n'],
    ['a totals row', 'name,stroke_index,rating\nCafé,7,71.5\nB,8,\nTotal,15,71.5'],
    ['quotes after spaces', 'name, stroke_index, rating\n"Café", "7", "71,5"\nB, 8, '],
    ['an unknown column', 'name,note,stroke_index,rating\nCafe\u0301,x,7.0,71.5\nB,,8,'],
  ])('reads %s', (_description, text) => {
    expect(readRows(text)).toEqual([
      ['Café', 7, 71.5],
      ['B', 8, null],
    ]);
  });

  test.each([
    ['an empty file', '', 'Row 1: expected a header with the columns name, stroke_index.'],
    ['a missing column', 'name,rating\nA,70', 'Row 1, column "stroke_index": the header lacks'],
    ['a repeated column', 'name,stroke_index,Name', 'column "name": the header has this column'],
    ['an empty required cell', 'name,stroke_index\n,7', 'Row 2, column "name": a value is'],
    ['a wrong cell', 'Title\n\nname,stroke_index\n"A\nB",7\nC,19', 'Row 5, column "stroke_index"'],
    ['an unquoted decimal comma', 'name,stroke_index,rating\nA,7,71,5', 'Row 2, column 4'],
    ['an unclosed quote', 'name,stroke_index\nA,7\nB,"8\nC,9', 'Row 3, column 2: a quotation'],
    ['another encoding', 'name,stroke_index\nCaf\uFFFD,7', 'Save the file as CSV UTF-8'],
  ])('refuses %s', (_description, text, expectedMessage) => {
    expect(() => readRows(text)).toThrow(expectedMessage);
  });
});

describe('date cells', () => {
  test.each([
    '2027-05-15',
    '2027/5/15',
    '2027-05-15 00:00:00',
    '15 May 2027',
    '15-may-2027',
    'Saturday, May 15th, 2027',
    '15.05.2027',
    '5/15/2027',
  ])('reads %s', (text) => {
    expect(parseDateCell(text)).toBe('2027-05-15');
  });

  test('lists both interpretations of an ambiguous date', () => {
    expect(() => parseDateCell('05/06/2027')).toThrow('Write 5 Jun 2027 or 6 May 2027');
  });

  test.each(['2027-02-30', '15/05/27', '46522', 'tomorrow'])('refuses %s', (text) => {
    expect(() => parseDateCell(text)).toThrow('is not a date');
  });
});

describe('time cells', () => {
  test.each([
    ['7:40', '07:40'],
    ['07:40:00', '07:40'],
    ['7:40\u202FAM', '07:40'],
    ['7.40 p.m.', '19:40'],
    ['12:05 AM', '00:05'],
    ['12pm', '12:00'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTimeCell(text)).toBe(expected);
  });

  test.each(['7', '7.4', '24:00', '13:00 PM', '7:60', '0.25'])('refuses %s', (text) => {
    expect(() => parseTimeCell(text)).toThrow('is not a time');
  });
});

describe('price cells', () => {
  test.each([
    ['68', 2, 6800],
    ['$68.00', 2, 6800],
    ['19.99', 2, 1999],
    ['68,5 €', 2, 6850],
    ['USD 1,250.50', 2, 125050],
    ['1.250,50', 2, 125050],
    ['1\u00A0250,50 kr', 2, 125050],
    ['$1,250', 2, 125000],
    ['¥12,000', 0, 12000],
  ])('reads %s', (text, fractionDigits, expected) => {
    expect(createPriceParser(fractionDigits)(text)).toBe(expected);
  });

  test.each([
    ['1.250', 2, 'is ambiguous'],
    ['12000.50', 0, 'has more than'],
    ['-5', 2, 'is not a price'],
    ['1,250,50', 2, 'is not a price'],
    ['about 68', 2, 'is not a price'],
  ])('refuses %s', (text, fractionDigits, expectedMessage) => {
    expect(() => createPriceParser(fractionDigits)(text)).toThrow(expectedMessage);
  });
});

test('a choice cell ignores case, spaces and hyphens', () => {
  expect(createChoiceParser(['public', 'semi_private'])('Semi-Private')).toBe('semi_private');
});
