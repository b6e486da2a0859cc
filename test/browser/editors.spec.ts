import { expect } from '@playwright/test';
import { getDistance, interpolatePoint } from '../../src/utils/geometry';
import * as app from './support/app';
import { test } from './support/fixtures';

const addOffset = ({ x, y }, offsetX, offsetY) => ({ x: x + offsetX, y: y + offsetY });
const getPhotoBox = (page) => app.getStableBox(app.getElement(page, 'photo'));
const getPointsPerMm = async (page) =>
  ((await getPhotoBox(page)).width / 1200) * app.CIRCLE.pixelsPerMm;
const getLineEnds = (page) =>
  Promise.all([0, 1].map((index) => app.getHandlePosition(page, index)));

test.beforeEach(async ({ page }) => {
  await app.openHome(page);
  await app.openCapture(page);
});

test('a corner grabbed off-centre follows the finger without a jump, under a loupe', async ({
  page,
}) => {
  await app.takePhoto(page);
  const dispatchTouch = await app.createTouchDispatcher(page);
  const corner = await app.getHandlePosition(page, 1);
  const finger = addOffset(corner, 18, -12);
  await dispatchTouch('touchStart', finger);
  expect(await app.getHandlePosition(page, 1)).toEqual(corner);
  for (const step of [1, 2, 3])
    await dispatchTouch('touchMove', addOffset(finger, -10 * step, 8 * step));
  await expect(page.getByTestId('loupe')).toHaveCSS('opacity', '1');
  await dispatchTouch('touchEnd');
  await expect(page.getByTestId('loupe')).toHaveCSS('opacity', '0');
  expect(
    getDistance(await app.getHandlePosition(page, 1), addOffset(corner, -30, 24)),
  ).toBeLessThan(0.5);
  await expect(app.getText(page, 'Corner 2')).toBeVisible();
});

test('nudge buttons and arrow keys move the selected corner by 0.1 mm', async ({ page }) => {
  await app.takePhoto(page);
  const pointsPerMm = await getPointsPerMm(page);
  const corner = await app.getHandlePosition(page, 1);
  await page.getByRole('button', { name: 'Switch handle' }).click();
  await app.getButton(page, 'Nudge left 0.1 mm').click({ clickCount: 3 });
  for (const key of ['ArrowDown', 'ArrowDown', 'Shift+ArrowDown']) await page.keyboard.press(key);
  const { x, y } = await app.getHandlePosition(page, 1);
  expect((x - corner.x) / pointsPerMm).toBeCloseTo(-0.3, 1);
  expect((y - corner.y) / pointsPerMm).toBeCloseTo(1.2, 1);
});

test.describe('Mark Diameter', () => {
  test.beforeEach(({ page }) => app.markTarget(page));

  test('the tap zooms to 45 mm, and a new tap detects again', async ({ page }) => {
    expect(page.viewportSize().width / (await getPointsPerMm(page))).toBeCloseTo(45, 0);
    await app.tapPhoto(page, { x: 430, y: 900 });
    await expect(app.getElement(page, 'diameter')).toHaveText('10.0 mm');
    await expect(page.getByRole('radio', { name: 'Rounded' })).toBeChecked();
    await app.tapPhoto(page, { x: 570, y: 800 });
    await expect(app.getElement(page, 'diameter')).toHaveText('20.0 mm');
  });

  test('the value follows a mouse drag before the button is released', async ({ page }) => {
    const [start, end] = await getLineEnds(page);
    const target = interpolatePoint(start, end, 0.25);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(target.x, target.y, { steps: 4 });
    await expect(app.getElement(page, 'diameter')).toHaveText('15.0 mm');
    await page.mouse.up();
    await app.pressButton(page, 'Confirm');
    await expect(app.getElement(page, 'starting-size')).toHaveText('17 mm');
  });

  test('a held nudge button repeats until it is released', async ({ page }) => {
    const initial = await app.getHandlePosition(page, 0);
    await app.getButton(page, 'Nudge right 0.1 mm').hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await app.getElement(page, 'handle-0').boundingBox()).x)
      .toBeGreaterThan(initial.x);
    await page.mouse.up();
    const released = await app.getHandlePosition(page, 0);
    await expect(page.getByTestId('loupe')).toHaveCSS('opacity', '0');
    expect(await app.getHandlePosition(page, 0)).toEqual(released);
  });

  test('a line under 5 mm and a line off the card each disable Confirm with their own message', async ({
    page,
  }) => {
    const [start, end] = await getLineEnds(page);
    await app.dragMouse(page, start, interpolatePoint(start, end, 0.8));
    await expect(page.getByRole('alert')).toHaveText('Out of range — check the corners and line.');
    await expect(app.getButton(page, 'Confirm')).toBeDisabled();
    await app.pressButton(page, 'Zoom out');
    await app.dragMouse(
      page,
      await app.getHandlePosition(page, 0),
      await app.getPagePosition(page, { x: 600, y: 460 }),
    );
    await expect(page.getByRole('alert')).toContainText('further onto the card');
    await expect(app.getButton(page, 'Confirm')).toBeDisabled();
  });

  test('a pinch that starts on a handle zooms and leaves the line unchanged', async ({ page }) => {
    const dispatchTouch = await app.createTouchDispatcher(page);
    const { width } = await getPhotoBox(page);
    const [start, end] = await getLineEnds(page);
    await dispatchTouch('touchStart', start);
    await dispatchTouch('touchMove', addOffset(start, 18, 0));
    await dispatchTouch('touchStart', addOffset(start, 18, 0), addOffset(end, -18, 0));
    for (const spread of [0.05, 0.1, 0.2, 0.3, 0.4, 0.5]) {
      await dispatchTouch(
        'touchMove',
        interpolatePoint(start, end, -spread),
        interpolatePoint(start, end, 1 + spread),
      );
    }
    await dispatchTouch('touchEnd');
    expect((await getPhotoBox(page)).width).toBeGreaterThan(1.4 * width);
    expect(
      getDistance(
        await app.getPagePosition(page, app.CIRCLE.center),
        interpolatePoint(start, end, 0.5),
      ),
    ).toBeLessThan(5);
    expect(await app.readDiameterMm(page)).toBe(20);
  });

  test('a drag away from the handles pans the photo', async ({ page }) => {
    const { x } = await getPhotoBox(page);
    await app.dragMouse(page, { x: 30, y: 100 }, { x: 130, y: 100 });
    expect((await getPhotoBox(page)).x - x).toBeGreaterThan(70);
    expect(await app.readDiameterMm(page)).toBe(20);
  });
});
