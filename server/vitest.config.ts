import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/cluster/**'],
    globalSetup: './test/support/global-setup.ts',
    // Each worker has its own connection pools, and MySQL allows 151 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
