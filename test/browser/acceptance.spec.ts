import { expect } from '@playwright/test';
import * as app from './support/app';
import { productionTest, test } from './support/fixtures';
import {
  countLiveResources,
  NO_LIVE_RESOURCES,
  trackImageResources,
} from './support/instrumentation';

test('acceptance check 1: a fresh install shows the age gate, then an empty Home', async ({
  page,
}) => {
  await page.goto('/');
  await expect(app.getButton(page, 'Continue')).toBeDisabled();
  await app.pressButton(page, 'Decline');
  await expect(page.getByRole('alert')).toContainText('Please close the app');
  await expect(app.getButton(page, 'Measure Left')).toHaveCount(0);
  await app.openHome(page);
  await expect(app.getText(page, app.EMPTY_STATE)).toBeVisible();
});

productionTest(
  'acceptance check 2: denied camera access shows Open Settings',
  async ({ page, context }) => {
    await context.clearPermissions();
    // Granting an empty list denies every permission.
    await context.grantPermissions([]);
    await app.openHome(page);
    await app.pressButton(page, 'Measure Left');
    await app.pressButton(page, 'Not now');
    await app.pressButton(page, 'Measure Left');
    await app.pressButton(page, 'Open Settings');
    await expect(app.getText(page, 'Set Camera to Allow.')).toBeVisible();
    await context.grantPermissions(['camera']);
    await app.pressButton(page, 'Retry');
    await expect(app.getElement(page, 'shutter')).toBeEnabled();
  },
);

test('acceptance check 3: a concave shape disables Next and shows the banner', async ({ page }) => {
  await app.openHome(page);
  await app.openCapture(page);
  await app.takePhoto(page);
  await expect(app.getButton(page, 'Next')).toBeEnabled();
  await app.dragMouse(
    page,
    await app.getHandlePosition(page, 0),
    await app.getPagePosition(page, { x: 800, y: 900 }),
  );
  await expect(app.getButton(page, 'Next')).toBeDisabled();
  await expect(app.getText(page, "Corners don't form a card shape.")).toBeVisible();
});

test('acceptance check 4: the 20 mm circle gives size 24 and range 21–24', async ({ page }) => {
  await app.openHome(page);
  await app.openCapture(page);
  await app.markTarget(page, { x: 630, y: 780 });
  await expect(page.getByTestId('starting-size')).toHaveCount(0);
  await app.pressButton(page, 'Confirm');
  await expect(app.getElement(page, 'starting-size')).toHaveText('24 mm');
  await expect(app.getElement(page, 'diameter')).toHaveText('20.0 mm');
  await expect(app.getElement(page, 'range')).toHaveText('21–24 mm');
});

test('acceptance check 5: a typed 17 gives size 19 and range 19–21', async ({ page }) => {
  await app.openHome(page);
  await app.enterDiameter(page, 'Left', '17');
  await expect(app.getElement(page, 'starting-size')).toHaveText('19 mm');
  await expect(app.getElement(page, 'range')).toHaveText('19–21 mm');
});

test('acceptance check 6: a typed 40 shows the limits and disables Calculate', async ({ page }) => {
  await app.openHome(page);
  await app.pressButton(page, 'Enter Diameter');
  await page.getByRole('textbox').fill('40');
  await expect(page.getByRole('alert')).toContainText('8–35');
  await expect(app.getButton(page, 'Calculate')).toBeDisabled();
});

test('acceptance check 7: 17 mm and 18.5 mm may share size 21', async ({ page }) => {
  await app.openHome(page);
  await app.enterBothSides(page, '17', '18.5');
  await expect(app.getText(page, 'One size may suit both: 21 mm')).toBeVisible();
});

productionTest(
  'acceptance check 8: the photo flow completes offline, with no request',
  async ({ page, context }) => {
    await app.openHome(page);
    await page.waitForLoadState('networkidle');
    const requestedUrls = [];
    context.on('request', (request) => requestedUrls.push(request.url()));
    page.on('websocket', (socket) => requestedUrls.push(socket.url()));
    await context.setOffline(true);
    await app.measureCircle(page);
    await expect(app.getElement(page, 'starting-size')).toHaveText('24 mm');
    await expect(app.getElement(page, 'diameter')).toHaveText('20.0 mm');
    await app.saveAndOpenResult(page);
    expect(requestedUrls).toEqual([]);
  },
);

productionTest(
  'acceptance check 9: a saved photo measurement leaves no image anywhere',
  async ({ page }) => {
    await trackImageResources(page);
    await app.openHome(page);
    await app.measureCircle(page);
    await app.saveAndOpenResult(page);
    expect(await countLiveResources(page)).toEqual({ ...NO_LIVE_RESOURCES, captureCount: 1 });
    const { local, other } = await page.evaluate(async () => ({
      local: { ...localStorage },
      other: [
        ...Object.keys(sessionStorage),
        ...document.cookie,
        ...(await indexedDB.databases()),
        ...(await caches.keys()),
        ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
      ],
    }));
    expect(other).toEqual([]);
    expect(Object.keys(local).sort()).toEqual(['dovelet.measurements', 'dovelet.settings']);
    expect(JSON.stringify(local).length).toBeLessThan(600);
  },
);

test('acceptance check 10: Share Summary shares the summary as text only', async ({ page }) => {
  const sharedData = [];
  await page.exposeFunction('recordShare', (data) => sharedData.push(data));
  await page.addInitScript(() => (navigator.share = window.recordShare));
  await app.openHome(page);
  await app.enterBothSides(page, '17', '17,4');
  await app.saveAndOpenResult(page);
  await app.pressButton(page, 'Share Summary');
  const text =
    'Flange size summary — Left: 17.0 mm measured, try 19 mm (range 19–21). Right: 17.4 mm, try 21 mm (range 19–21). One size may suit both: 19 mm. Estimate only; not medical advice.';
  await expect.poll(() => sharedData).toEqual([{ text }]);
});

test('acceptance check 11: a deleted record is gone, also after a restart', async ({ page }) => {
  await app.openHome(page);
  await app.enterDiameter(page, 'Both', '17');
  await app.saveAndOpenResult(page);
  await app.pressButton(page, 'Delete');
  await app.pressSheetButton(page, 'Delete');
  await expect(app.getElement(page, 'saved-result')).toHaveText([/Right/]);
  await page.reload();
  await expect(app.getElement(page, 'saved-result')).toHaveText([/Right/]);
});

test('acceptance check 12: practice on a coin shows millimetres only and saves nothing', async ({
  page,
}) => {
  await app.openHome(page);
  await app.openCapture(page, 'Practise');
  await app.selectSample(page, 'Coin');
  await app.markTarget(page, app.COIN.tap);
  await app.pressButton(page, 'Confirm');
  await expect(app.getText(page, 'Practice — object')).toBeVisible();
  expect(await app.readDiameterMm(page)).toBeCloseTo(app.COIN.diameterMm, 0);
  await expect(app.getText(page, /flange|starting size|tunnel/i)).toHaveCount(0);
  await app.pressButton(page, 'Done');
  await expect(app.getText(page, app.EMPTY_STATE)).toBeVisible();
});
