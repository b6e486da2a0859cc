// Drives the app as a user does. The tests, the interface benchmark and the screenshots share it.
import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from '../../../src/utils/geometry';

/** Ground truth of the photos in dev/samples. */
export const CIRCLE = { center: { x: 600, y: 800 }, pixelsPerMm: 9 };
export const COIN = { tap: { x: 517, y: 919 }, diameterMm: 28 };
export const PHANTOM = { tap: { x: 404, y: 559 }, diameterMm: 15.44 };
export const EMPTY_STATE = 'No sizes yet. Measure a side or enter a diameter.';

export const getButton = (page: Page | Locator, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
export const getHeading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });
export const getElement = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true });
export const getText = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });
export const pressButton = (page: Page, name: string): Promise<void> =>
  getButton(page, name).click();
export const pressSheetButton = (page: Page, name: string): Promise<void> =>
  getButton(page.getByRole('dialog'), name).click();

export async function openHome(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I am 18 or older and measuring myself' }).click();
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Measure Left')).toBeVisible();
}

export async function openCapture(page: Page, buttonName = 'Measure Left'): Promise<void> {
  await pressButton(page, buttonName);
  const allowButton = getButton(page, 'Allow camera');
  await expect(allowButton.or(getElement(page, 'shutter'))).toBeVisible();
  if (await allowButton.isVisible()) await allowButton.click();
  await expect(getElement(page, 'shutter')).toBeEnabled();
}

export async function selectSample(page: Page, name: string): Promise<void> {
  const button = getElement(page, 'next-sample');
  while (!(await button.innerText()).includes(name)) await button.click();
}

export async function takePhoto(page: Page): Promise<void> {
  await getElement(page, 'shutter').click();
  await expect(getHeading(page, 'Check Card')).toBeVisible();
}

/** Resolves with the element's box once no zoom animation is moving it. */
export function getStableBox(locator: Locator): Promise<DOMRect> {
  return locator.evaluate(async (element) => {
    let previousJson = '';
    for (let stableFrameCount = 0; stableFrameCount < 5;) {
      await new Promise(requestAnimationFrame);
      const json = JSON.stringify(element.getBoundingClientRect());
      stableFrameCount = json === previousJson ? stableFrameCount + 1 : 0;
      previousJson = json;
    }
    return JSON.parse(previousJson);
  });
}

export async function getPagePosition(
  page: Page,
  framePosition: Point,
  frameWidth = 1200,
): Promise<Point> {
  const { x, y, width } = await getStableBox(getElement(page, 'photo'));
  return {
    x: x + (framePosition.x * width) / frameWidth,
    y: y + (framePosition.y * width) / frameWidth,
  };
}

export async function getHandlePosition(page: Page, index: number): Promise<Point> {
  const { x, y, width, height } = await getStableBox(getElement(page, `handle-${index}`));
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapPhoto(
  page: Page,
  framePosition: Point,
  frameWidth?: number,
): Promise<void> {
  const { x, y } = await getPagePosition(page, framePosition, frameWidth);
  await page.touchscreen.tap(x, y);
  await expect(getElement(page, 'diameter')).toBeVisible();
  await expect(page.getByTestId('double-tap-overlay')).toHaveCount(0);
}

export async function dragMouse(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
}

export type TouchDispatcher = (
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  ...touches: Point[]
) => Promise<unknown>;

export async function createTouchDispatcher(page: Page): Promise<TouchDispatcher> {
  const session = await page.context().newCDPSession(page);
  return (type, ...touches) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touches.map((touch, id) => ({ ...touch, id })),
    });
}

export async function readDiameterMm(page: Page): Promise<number> {
  return parseFloat(await getElement(page, 'diameter').innerText());
}

/** From Capture to Mark Diameter, with the target at `tap` marked. */
export async function markTarget(page: Page, tap = CIRCLE.center): Promise<void> {
  await takePhoto(page);
  await pressButton(page, 'Next');
  await expect(getHeading(page, 'Mark Diameter')).toBeVisible();
  await tapPhoto(page, tap);
}

/** From Home to a result for the sample circle. */
export async function measureCircle(page: Page, buttonName?: string): Promise<void> {
  await openCapture(page, buttonName);
  await markTarget(page);
  await pressButton(page, 'Confirm');
}

export async function enterDiameter(page: Page, side: string, text: string): Promise<void> {
  await pressButton(page, 'Enter Diameter');
  await page.getByRole('radio', { name: side }).click();
  await page.getByRole('textbox').fill(text);
  await pressButton(page, 'Calculate');
}

export async function enterBothSides(
  page: Page,
  leftText: string,
  rightText: string,
): Promise<void> {
  await enterDiameter(page, 'Left', leftText);
  await pressButton(page, 'Measure Other Side');
  await enterDiameter(page, 'Right', rightText);
}

/** From Result to the first saved result's detail. */
export async function saveAndOpenResult(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await getElement(page, 'saved-result').first().click();
}
