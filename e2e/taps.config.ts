import { defineConfig } from '@playwright/test';
import journeyConfig from './playwright.config';

export default defineConfig(journeyConfig, { testMatch: 'taps.bench.ts', workers: 1 });
