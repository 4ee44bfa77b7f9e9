import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

const PORT = 41962;
/** The one build that accepts a stand-in for Google Drive. */
const TEST_BUILD_PORT = 41963;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: [
    { command: `node bin/bible-study-notes.mjs --no-open --port ${PORT}`, port: PORT },
    {
      command: `vite build --mode test -l error && vite preview --mode test -l error --host 127.0.0.1 --port ${TEST_BUILD_PORT}`,
      port: TEST_BUILD_PORT,
      timeout: 180_000,
    },
  ],
  projects: [
    { name: 'release', testIgnore: /drive\.spec/ },
    {
      name: 'test build',
      testMatch: /drive\.spec/,
      use: { baseURL: `http://127.0.0.1:${TEST_BUILD_PORT}/` },
    },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}/`,
    locale: 'ko-KR',
    viewport: { width: 360, height: 640 },
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM },
  },
});
