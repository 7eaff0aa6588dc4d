export { api, type Cached } from './api';
export { getErrorMessage, isRequestError } from './errors';
export type { CacheTag } from './tags';
