// Writes the README's screenshots.
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import * as app from '../test/browser/support/app';

test('README screenshots', async ({ page }) => {
  const screenshots: Buffer[] = [];
  await app.openHome(page);
  await app.enterBothSides(page, '17', '18.5');
  await app.pressButton(page, 'Save');
  await expect(app.getElement(page, 'saved-result')).toHaveCount(2);
  screenshots.push(await page.screenshot());
  await app.openCapture(page);
  await app.takePhoto(page);
  await app.getHandlePosition(page, 0);
  screenshots.push(await page.screenshot());
  await app.pressButton(page, 'Next');
  await app.tapPhoto(page, app.CIRCLE.center);
  await page.emulateMedia({ colorScheme: 'dark' });
  const dispatchTouch = await app.createTouchDispatcher(page);
  await dispatchTouch('touchStart', await app.getHandlePosition(page, 0));
  await expect(page.getByTestId('loupe')).toHaveCSS('opacity', '1');
  screenshots.push(await page.screenshot());
  await dispatchTouch('touchEnd');
  await app.pressButton(page, 'Confirm');
  screenshots.push(await page.screenshot());

  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 24, background: '#C49A87' },
  })
    .png({ palette: true })
    .toFile('docs/screenshots.png');
});
