export * from './circles';
export * from './conversations';
export * from './events';
export * from './friendships';
export * from './mentions';
export * from './notifications';
