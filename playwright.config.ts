import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';
import { DEV_URL, PRODUCTION_URL } from './test/browser/support/environment';

const createServer = (directory: string, url: string): { command: string; url: string } => ({
  command: `sirv ${directory} --quiet --host 127.0.0.1 --port ${new URL(url).port}`,
  url,
});

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: DEV_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  webServer: [createServer('dev/dist', DEV_URL), createServer('dist/web', PRODUCTION_URL)],
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'benchmark', testDir: 'benchmark/interface', testMatch: '*.benchmark.ts' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'takeScreenshots.ts' },
  ],
});
