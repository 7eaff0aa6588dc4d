export * from './courseHandicap';
export * from './differential';
export * from './handicapIndex';
export * from './notation';
