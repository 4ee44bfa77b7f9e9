import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

const PORT = 41962;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: { command: `node bin/bible-study-notes.mjs --no-open --port ${PORT}`, port: PORT },
  use: {
    baseURL: `http://127.0.0.1:${PORT}/`,
    locale: 'ko-KR',
    viewport: { width: 360, height: 640 },
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM },
  },
});
