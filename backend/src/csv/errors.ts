/** A refused CSV text. `message` names the row and the column, and is fit to show to its author. */
export class CsvError extends Error {}

/** Thrown by a cell parser. CsvRow rethrows it as a CsvError with the row, column and cell text. */
export class CellError extends Error {}
