import { expect } from '@playwright/test';
import * as app from './support/app';
import { productionTest as test } from './support/fixtures';
import {
  countLiveResources,
  NO_LIVE_RESOURCES,
  setVisibility,
  trackImageResources,
} from './support/instrumentation';

const expectResources = (page, expected) =>
  expect.poll(() => countLiveResources(page)).toMatchObject(expected);

test.beforeEach(async ({ page }) => {
  await trackImageResources(page);
  await app.openHome(page);
});

test('fifty retakes leave no frame alive', async ({ page }) => {
  test.slow();
  await app.openCapture(page);
  for (let count = 0; count < 50; count++) {
    await app.takePhoto(page);
    await app.pressButton(page, 'Retake');
  }
  await app.pressButton(page, 'Back');
  await expectResources(page, { ...NO_LIVE_RESOURCES, captureCount: 50 });
});

test('a double tap on each button acts once and leaves no frame alive', async ({ page }) => {
  const pressTwice = async (...names) => {
    for (const name of names) await app.getButton(page, name).last().dblclick();
  };
  await pressTwice(
    'Measure Left',
    'How to hold it',
    'Got it',
    'Take photo',
    'Retake',
    'Take photo',
    'Next',
    'Back',
    'Next',
  );
  await app.tapPhoto(page, app.CIRCLE.center);
  await pressTwice(
    'Confirm',
    'Measure Other Side',
    'Measure Right',
    'Take photo',
    'Back',
    'Discard',
    'Cancel',
    'Save',
  );
  await expect(app.getElement(page, 'saved-result')).toHaveText([/20.0 mm/]);
  await expectResources(page, { ...NO_LIVE_RESOURCES, captureCount: 3 });
  await pressTwice('About and Safety', 'Delete all');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test("the browser's Back keeps the frame from Mark Diameter and releases it from Check Card", async ({
  page,
}) => {
  await app.openCapture(page);
  await app.markTarget(page);
  await page.goBack();
  await expect(app.getHeading(page, 'Check Card')).toBeVisible();
  await expectResources(page, { buffers: 1, tracks: 0 });
  await page.waitForFunction(() => !window.navigation.canGoForward);
  await page.goBack();
  await expect(app.getText(page, app.EMPTY_STATE)).toBeVisible();
  await expectResources(page, NO_LIVE_RESOURCES);
});

test('the background stops the camera, covers the photo and expires it after 60 seconds', async ({
  page,
}) => {
  const simulateBackground = async (durationMs) => {
    await page.clock.setFixedTime(1e12);
    await setVisibility(page, 'hidden');
    expect(await app.getElement(page, 'privacy-cover').boundingBox()).toMatchObject(
      page.viewportSize(),
    );
    await expectResources(page, { tracks: 0 });
    await page.clock.setFixedTime(1e12 + durationMs);
    await setVisibility(page, 'visible');
  };
  await app.openCapture(page);
  await simulateBackground(1000);
  await app.takePhoto(page);
  await simulateBackground(59_000);
  await expectResources(page, { buffers: 1 });
  await simulateBackground(61_000);
  await expect(page.getByRole('alert')).toContainText('Your photo was cleared');
  await expect(app.getElement(page, 'shutter')).toBeEnabled();
  await expectResources(page, { buffers: 0, canvases: 0 });
});
