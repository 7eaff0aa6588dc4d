export { api, type Cached } from './api';
export { getErrorMessage, isRequestError, isTransientError, type RequestError } from './errors';
export type { CacheTag } from './tags';
