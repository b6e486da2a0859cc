import { expect } from '@playwright/test';
import sharp from 'sharp';
import * as app from './support/app';
import { productionTest, test } from './support/fixtures';

test.describe('fake camera', () => {
  const chooseFile = async (page, buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await app.pressButton(page, 'Choose a photo from disk');
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  };

  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await app.openHome(page);
    await app.openCapture(page);
  });

  test('a tap on the preview takes the photo', async ({ page }) => {
    await app.getElement(page, 'preview').tap({ position: { x: 20, y: 200 } });
    await expect(app.getHeading(page, 'Check Card')).toBeVisible();
  });

  test('the timer counts down to a photo, and the shutter stops it', async ({ page }) => {
    await page.getByRole('switch', { name: '3-second timer' }).click();
    await app.pressButton(page, 'Take photo');
    await app.pressButton(page, 'Stop the countdown');
    await page.clock.runFor(5000);
    await app.pressButton(page, 'Take photo');
    await expect(app.getText(page, /^[123]$/)).toBeVisible();
    await expect(app.getHeading(page, 'Check Card')).toBeVisible();
  });

  test('one tap measures a phantom as rounded', async ({ page }) => {
    await app.selectSample(page, 'Phantom,');
    await app.markTarget(page, app.PHANTOM.tap);
    await expect(page.getByRole('radio', { name: 'Rounded' })).toBeChecked();
    expect(await app.readDiameterMm(page)).toBeCloseTo(app.PHANTOM.diameterMm, 0);
  });

  test('a 12-megapixel file is upright according to its EXIF orientation', async ({ page }) => {
    await chooseFile(
      page,
      await sharp('dev/samples/circle.jpg')
        .rotate(270)
        .resize(4000)
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    );
    await app.markTarget(page);
    const { width, height } = await app.getStableBox(app.getElement(page, 'photo'));
    expect(width / height).toBeCloseTo(0.75);
    expect(await app.readDiameterMm(page)).toBe(20);
  });

  test('Check Card advises a retake of a blurred photo, and still allows Next', async ({
    page,
  }) => {
    await chooseFile(page, await sharp('dev/samples/circle.jpg').blur(8).toBuffer());
    await app.takePhoto(page);
    await expect(page.getByRole('alert')).toContainText('too blurred');
    await expect(app.getButton(page, 'Next')).toBeEnabled();
  });

  test('Check Card says so when it is too dark to find the card', async ({ page }) => {
    await chooseFile(page, await sharp('dev/samples/no-card.jpg').linear(0.05).toBuffer());
    await app.takePhoto(page);
    await expect(page.getByRole('alert')).toHaveText(/Card not found.*too dark/);
  });

  test('a file that is not an image gets a message', async ({ page }) => {
    await chooseFile(page, Buffer.from('plain text'));
    await expect(page.getByRole('alert')).toContainText('not an image');
  });

  test('with no card, Next on the untouched default rectangle asks first', async ({ page }) => {
    await app.selectSample(page, 'No card');
    await app.takePhoto(page);
    await expect(page.getByRole('alert')).toContainText(
      'Card not found — drag the corners onto the card.',
    );
    await app.pressButton(page, 'Next');
    await app.pressSheetButton(page, 'Yes, continue');
    await expect(app.getHeading(page, 'Mark Diameter')).toBeVisible();
  });
});

for (const [errorName, message] of [
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is busy'],
]) {
  productionTest(`${errorName} shows a message, and Retry recovers`, async ({ page }) => {
    await app.openHome(page);
    await page.evaluate((name) => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
    }, errorName);
    await app.pressButton(page, 'Measure Left');
    await expect(page.getByRole('alert')).toContainText(message);
    await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
    await app.pressButton(page, 'Retry');
    await app.takePhoto(page);
  });
}
