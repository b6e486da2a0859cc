import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { visitEveryScreen } from './support/visitEveryScreen';
import { scaleText } from './support/textScaling';

for (const colorScheme of ['light', 'dark']) {
  test(`axe-core reports no violation on any screen in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
    await visitEveryScreen(page, async (name) => {
      // react-native-web gives a modal its dialog role one render after mounting it.
      await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
      const { violations } = await page.evaluate(() => window.axe.run());
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}

/** Runs in the page. Lists words that are split over lines, or cut off where nothing scrolls. */
function findClippedWords() {
  const isClipped = (box, element) => {
    if (!element || getComputedStyle(element).overflowY === 'auto') return false;
    const { top, bottom } = element.getBoundingClientRect();
    const isOutside = box.top < top - 1 || box.bottom > bottom + 1;
    return (
      (isOutside && getComputedStyle(element).overflowY === 'hidden') ||
      isClipped(box, element.parentElement)
    );
  };
  const words = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: word, index } of node.data.matchAll(/[\w.]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [box, ...otherBoxes] = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (!box) continue;
      if (
        otherBoxes.length ||
        box.left < 0 ||
        box.right > innerWidth ||
        isClipped(box, node.parentElement)
      )
        words.push(word);
    }
  }
  return words;
}

for (const textScale of [1, 2]) {
  test(`nothing is clipped at 320 x 568 with text at ${100 * textScale}%`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await scaleText(page, textScale);
    await visitEveryScreen(page, async (name) => {
      expect.soft(await page.evaluate(findClippedWords), name).toEqual([]);
    });
    await expect(page.getByText('Cancel')).toHaveCSS('font-size', `${18 * textScale}px`);
  });
}
