import { CellError, CsvError } from './errors';

const MAX_QUOTED_LENGTH = 60;

/** Receives trimmed, non-empty text. Throws a CellError to refuse it. */
export type CellParser<Value> = (text: string) => Value;

export class CsvRow<Column extends string = string> {
  constructor(
    /** The row's number as a spreadsheet shows it. */
    readonly rowNumber: number,
    private readonly cells: readonly string[],
    private readonly header: readonly string[],
  ) {}

  /** Null when the cell is empty or the file has no such column. */
  getOptional<Value>(column: Column, parseCell: CellParser<Value>): Value | null {
    const text = this.cells[this.header.indexOf(column)];
    if (!text) return null;
    try {
      if (text.includes('\uFFFD')) throw new CellError('is not UTF-8. Save the file as CSV UTF-8');
      return parseCell(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const quotedText = text.slice(0, MAX_QUOTED_LENGTH).toWellFormed();
      throw this.createError(column, `${JSON.stringify(quotedText)} ${error.message}`);
    }
  }

  getRequired<Value>(column: Column, parseCell: CellParser<Value>): Value {
    const value = this.getOptional(column, parseCell);
    if (value === null) throw this.createError(column, 'a value is required');
    return value;
  }

  /** For a rule that spans several cells or rows. `reason` has no final full stop. */
  createError(column: Column, reason: string): CsvError {
    return new CsvError(`Row ${this.rowNumber}, column "${column}": ${reason}.`);
  }
}
