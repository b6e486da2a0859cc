import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

// Covers the web export, and the iOS and Android exports when `npm run export:native` has run.
test('no production export contains anything from dev/ or test/', () => {
  const files = readdirSync('dist', { recursive: true });
  const sourceMaps = files.filter((file) => file.endsWith('.map'));
  const sources = sourceMaps.flatMap(
    (file) => JSON.parse(readFileSync(`dist/${file}`, 'utf8')).sources,
  );
  expect(sources).toContain('/src/components/App.tsx');
  expect(sources.filter((source) => /^\/(dev|test|benchmark)\//.test(source))).toEqual([]);
  expect(files.filter((file) => file.endsWith('.jpg'))).toEqual([]);
});
