export * from './links';
export * from './merge';
export * from './places';
export * from './records';
export * from './run';
export type { CatalogueRows, TableRow } from './tables';
export * from './pins';
