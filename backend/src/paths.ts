import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these URLs resolve identically from source and from the bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WORKERS_DIRECTORY = fileURLToPath(new URL('../workers', import.meta.url));
