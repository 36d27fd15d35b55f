import { defineConfig } from 'vitest/config';

// Files named *.test.tsx need React Native and run under jest (frontend/jest.config.js).
export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'frontend',
          include: ['frontend/{src,test}/**/*.test.ts'],
          exclude: ['frontend/test/release/**'],
        },
      },
      { extends: true, test: { name: 'backend', include: ['{backend,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['frontend/test/release/*.test.ts'],
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
