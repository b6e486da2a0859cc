import { expect } from '@playwright/test';
import * as app from './app';

/** Shows every screen and sheet, and calls `inspectScreen` with a name for each. */
export async function visitEveryScreen(page, inspectScreen) {
  await page.goto('/');
  await expect(app.getButton(page, 'Continue')).toBeVisible();
  await inspectScreen('age-gate');
  await app.pressButton(page, 'Decline');
  await inspectScreen('age-gate-declined');
  await app.openHome(page);
  await inspectScreen('home-empty');

  await app.pressButton(page, 'Measure Left');
  await expect(app.getButton(page, 'Allow camera')).toBeVisible();
  await inspectScreen('permission');
  await app.pressButton(page, 'Allow camera');
  await expect(app.getElement(page, 'shutter')).toBeEnabled();
  await inspectScreen('capture');
  await app.pressButton(page, 'How to hold it');
  await inspectScreen('holding-sheet');
  await app.pressButton(page, 'Got it');

  await app.selectSample(page, 'No card');
  await app.takePhoto(page);
  await inspectScreen('card-not-found');
  await app.pressButton(page, 'Next');
  await inspectScreen('default-rectangle-sheet');
  await app.pressButton(page, 'Move the corners');
  const corner = await app.getHandlePosition(page, 0);
  await app.dragMouse(page, corner, { x: corner.x + 60, y: corner.y + 50 });
  await inspectScreen('invalid-corners');
  await app.pressButton(page, 'Retake');

  await app.selectSample(page, 'circle');
  await app.takePhoto(page);
  await inspectScreen('check-card');
  await app.pressButton(page, 'Next');
  await inspectScreen('mark-diameter-empty');
  await app.tapPhoto(page, app.CIRCLE.center);
  await inspectScreen('mark-diameter');
  await app.pressButton(page, 'Confirm');
  await inspectScreen('result');

  await app.pressButton(page, 'Measure Other Side');
  await inspectScreen('other-side-sheet');
  await app.pressButton(page, 'Enter Diameter');
  await page.getByRole('textbox').fill('40');
  await inspectScreen('enter-diameter');
  await page.getByRole('textbox').fill('18.5');
  await app.pressButton(page, 'Calculate');
  await inspectScreen('result-both');
  await app.saveAndOpenResult(page);
  await page.getByRole('textbox').fill('Before the morning pump 🌙');
  await app.pressButton(page, 'Save');
  await inspectScreen('saved-result');
  await app.pressButton(page, 'Delete');
  await inspectScreen('delete-sheet');
  await app.pressButton(page, 'Cancel');
  await app.pressButton(page, 'Back');

  await app.enterBothSides(page, '30', '35');
  await inspectScreen('result-outside-table');
  await app.pressButton(page, 'Save');
  await inspectScreen('home');
  await app.measureCircle(page, 'Practise');
  await inspectScreen('practice-result');
  await app.pressButton(page, 'Done');
  await app.pressButton(page, 'About and Safety');
  await inspectScreen('about');
  await app.pressButton(page, 'Delete all');
  await inspectScreen('delete-all-sheet');
}
