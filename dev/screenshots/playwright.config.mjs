import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config.mjs';

export default defineConfig(e2eConfig, { testDir: '.', testMatch: '*.capture.mjs' });
