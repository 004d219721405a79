import {defineConfig} from 'vitest/config';

const timeouts = {testTimeout: 60_000, hookTimeout: 120_000, expect: {poll: {timeout: 20_000}}};

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          ...timeouts,
          name: 'server',
          include: ['test/{contract,server,office}/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          isolate: false,
        },
      },
      {
        test: {
          ...timeouts,
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          globalSetup: 'test/support/buildProduct.ts',
          testTimeout: 120_000,
        },
      },
    ],
  },
});
