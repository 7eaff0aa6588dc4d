import { CsvError as CsvSyntaxError, parse } from 'csv-parse/sync';
import { CsvError } from './errors';
import { CsvRow } from './row';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 30;
const TOTALS_LABEL_PATTERN = /^(grand )?totals?:?$/i;
const PARSER_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

export interface CsvColumns<Column extends string = string> {
  required: readonly Column[];
  optional: readonly Column[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  names: string[];
  /** How many of `names` are expected columns. */
  matchCount: number;
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...PARSER_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvSyntaxError)) throw error;
    const position = `Row ${Number(error.records) + 1}, column ${Number(error.index) + 1}`;
    throw new CsvError(`${position}: a quotation mark is not closed.`);
  }
}

/** "Stroke Index", "stroke-index" and "strokeIndex" all name the column stroke_index. */
function toColumnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** The row and delimiter that yield the most expected column names. */
function findHeader(text: string, { required, optional }: CsvColumns): Header {
  const columnsByKey = new Map([...required, ...optional].map((name) => [toColumnKey(name), name]));
  let best: Header = { delimiter: ',', rowIndex: 0, names: [], matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const records = parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      // A wrong delimiter can leave a quotation mark unclosed.
      skip_records_with_error: true,
    });
    for (const [rowIndex, cells] of records.entries()) {
      const names = cells.map((cell) => columnsByKey.get(toColumnKey(cell)) ?? '');
      const matchCount = new Set(names.filter(Boolean)).size;
      if (matchCount > best.matchCount) best = { delimiter, rowIndex, names, matchCount };
    }
  }
  return best;
}

function validateHeader({ rowIndex, names, matchCount }: Header, { required }: CsvColumns): void {
  if (matchCount === 0) {
    throw new CsvError(`Row 1: expected a header with the columns ${required.join(', ')}.`);
  }
  const headerRow = new CsvRow(rowIndex + 1, names, names);
  const missingName = required.find((name) => !names.includes(name));
  if (missingName) throw headerRow.createError(missingName, 'the header lacks this column');
  const repeatedName = names.find((name, index) => name && names.indexOf(name) !== index);
  if (repeatedName) throw headerRow.createError(repeatedName, 'the header has this column twice');
}

/** The expected columns that the header of `text` has. It tells one kind of CSV from another. */
export function findCsvColumns(text: string, columns: CsvColumns): string[] {
  return findHeader(text, columns).names.filter(Boolean);
}

/** The data rows below the header. Throws a CsvError. Unknown columns are ignored. */
export function readCsv<Column extends string>(
  text: string,
  columns: CsvColumns<Column>,
): CsvRow<Column>[] {
  const header = findHeader(text, columns);
  validateHeader(header, columns);

  const rows: CsvRow<Column>[] = [];
  for (const [rowIndex, record] of parseRecords(text, header.delimiter).entries()) {
    const cells = record.map((cell) => cell.replaceAll('\0', '').trim());
    const cellCount = cells.findLastIndex(Boolean) + 1;
    const isTotalsRow = TOTALS_LABEL_PATTERN.test(cells.find(Boolean) ?? '');
    if (rowIndex <= header.rowIndex || cellCount === 0 || isTotalsRow) continue;
    if (cellCount > header.names.length) {
      throw new CsvError(
        `Row ${rowIndex + 1}, column ${cellCount}: the row has more cells than the header. ` +
          'Put quotation marks around a value that contains the separator.',
      );
    }
    rows.push(new CsvRow(rowIndex + 1, cells, header.names));
  }
  return rows;
}
