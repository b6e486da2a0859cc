import { expect } from '@playwright/test';
import * as app from './support/app';
import { test } from './support/fixtures';
import { setStorageFailure } from './support/instrumentation';

test('an age confirmation that cannot be stored lets the user in and is asked again', async ({
  page,
}) => {
  await page.goto('/');
  await setStorageFailure(page, 'setItem', true);
  await page.getByRole('checkbox').press('Space');
  await app.pressButton(page, 'Continue');
  await expect(app.getText(page, app.EMPTY_STATE)).toBeVisible();
  await page.reload();
  await expect(app.getButton(page, 'Continue')).toBeVisible();
});

test('the field and Calculate stay visible in the space above a keyboard', async ({ page }) => {
  await app.openHome(page);
  await app.pressButton(page, 'Enter Diameter');
  await page.setViewportSize({ width: 320, height: 310 });
  await page.getByRole('textbox').fill('1');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton(page, 'Calculate')).toBeInViewport({ ratio: 1 });
});

test.describe('an unsaved result', () => {
  test.beforeEach(async ({ page }) => {
    await app.openHome(page);
    await app.enterDiameter(page, 'Left', '17');
  });

  test('is dropped only after a question', async ({ page }) => {
    for (const leaveScreen of [() => page.goBack(), () => app.pressButton(page, 'Back')]) {
      await leaveScreen();
      await app.pressSheetButton(page, 'Cancel');
    }
    await app.pressButton(page, 'Discard');
    await app.pressSheetButton(page, 'Discard');
    await app.enterDiameter(page, 'Right', '20');
    await expect(app.getElement(page, 'starting-size')).toHaveText(['24 mm']);
  });

  test('makes the browser ask before the page unloads', async ({ page }) => {
    await expect(app.getElement(page, 'starting-size')).toBeVisible();
    const dialogTypes = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });
    await page.reload();
    expect(dialogTypes).toEqual(['beforeunload']);
  });

  test('survives a dismissed permission sheet, gains a photographed side and can be replaced', async ({
    page,
  }) => {
    for (const name of ['Measure Other Side', 'Measure Right', 'Not now', 'Measure Other Side'])
      await app.pressButton(page, name);
    await app.measureCircle(page, 'Measure Right');
    await expect(app.getElement(page, 'starting-size')).toHaveText(['19 mm', '24 mm']);
    await expect(app.getText(page, 'It may be snug on the right.')).toBeVisible();
    await app.pressButton(page, 'Measure Again');
    await app.enterDiameter(page, 'Left', '35');
    await expect(app.getElement(page, 'starting-size')).toHaveText(['24 mm']);
    await expect(app.getText(page, 'Above table — ask a lactation consultant.')).toBeVisible();
  });

  for (const methodName of ['getItem', 'setItem']) {
    test(`stays on screen when ${methodName} fails`, async ({ page }) => {
      await setStorageFailure(page, methodName, true);
      await app.pressButton(page, 'Save');
      await expect(page.getByRole('alert')).toContainText("Couldn't save");
      await expect(app.getElement(page, 'starting-size')).toHaveText('19 mm');
      await setStorageFailure(page, methodName, false);
      await app.pressButton(page, 'Save');
      await expect(app.getElement(page, 'saved-result')).toHaveCount(1);
    });
  }
});

test.describe('a saved result', () => {
  test.beforeEach(async ({ page }) => {
    await app.openHome(page);
    await app.enterDiameter(page, 'Left', '17');
    await app.saveAndOpenResult(page);
  });

  test('takes a new side and a note of 200 characters in any script', async ({ page }) => {
    const note = `<b>"搾乳"</b> حليب${'👩🏽‍🍼'.repeat(184)}`;
    await page.getByRole('radio', { name: 'Right' }).click();
    await page.getByRole('textbox').fill(`${note}!`);
    await expect(app.getButton(page, 'Save')).toBeDisabled();
    await page.getByRole('textbox').fill(note);
    for (const name of ['Back', 'Cancel', 'Save']) await app.pressButton(page, name);
    await expect(app.getButton(page, 'Share Summary')).toBeVisible();
    await page.reload();
    await expect(app.getElement(page, 'saved-result')).toContainText('19 mmRight, 17.0 mm');
    await app.getElement(page, 'saved-result').click();
    await expect(page.getByRole('textbox')).toHaveValue(note);
  });

  test('reports unavailable sharing, but not a cancelled share', async ({ page }) => {
    await page.evaluate(() => (navigator.share = undefined));
    await app.pressButton(page, 'Share Summary');
    await expect(page.getByRole('alert')).toContainText("Sharing isn't available");
    await page.evaluate(() => {
      navigator.share = () => Promise.reject(new DOMException('', 'AbortError'));
    });
    await app.pressButton(page, 'Share Summary');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('is removed from storage by Delete all', async ({ page }) => {
    for (const name of ['Back', 'About and Safety', 'Delete all'])
      await app.pressButton(page, name);
    await app.pressSheetButton(page, 'Delete all');
    await expect(app.getText(page, app.EMPTY_STATE)).toBeVisible();
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['dovelet.settings']);
  });
});
