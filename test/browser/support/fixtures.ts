import { test as base, expect } from '@playwright/test';
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { PRODUCTION_URL } from './environment';

/** Runs against the dev entry, and fails on any uncaught page error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Runs against the production entry, with the sample circle on Chromium's fake video device. */
export const productionTest = test.extend({
  baseURL: PRODUCTION_URL,
  permissions: ['camera'],
  launchOptions: [
    async ({ launchOptions }, runWorker, { project, workerIndex }) => {
      const videoPath = join(project.outputDir, `circle-${workerIndex}.mjpeg`);
      mkdirSync(project.outputDir, { recursive: true });
      copyFileSync('dev/samples/circle.jpg', videoPath);
      const flags = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ];
      await runWorker({ ...launchOptions, args: [...launchOptions.args, ...flags] });
    },
    { scope: 'worker' },
  ],
});
