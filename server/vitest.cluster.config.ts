import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

// These tests start their own `redis-server`, which `npm test` does not require.
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/cluster/**/*.test.ts'], exclude: [] },
});
