export * from './bag';
export * from './passkeys';
export * from './profile';
export * from './signIn';
export * from './user';
