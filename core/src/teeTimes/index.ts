export * from './currency';
export * from './daylight';
export * from './events';
export * from './feedSchemas';
export * from './localTime';
export * from './matching';
export * from './results';
export * from './schemas';
