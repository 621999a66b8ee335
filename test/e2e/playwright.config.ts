import { defineConfig } from '@playwright/test';
import { SHARED_CONFIG } from './support/sharedConfig';

export default defineConfig(SHARED_CONFIG);
