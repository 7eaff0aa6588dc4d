export * from './dateCells';
export * from './errors';
export * from './numberCells';
export * from './reader';
export * from './row';
export * from './textCells';
