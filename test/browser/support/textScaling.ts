/** Multiplies every font size that the app sets, as a phone's text-size setting does. */
export function scaleText(page, factor) {
  return page.addInitScript((scale) => {
    const rules = Array.from(
      { length: 100 },
      (_, size) => `[style*="font-size: ${size}px"] { font-size: ${size * scale}px !important; }`,
    );
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules.join(''));
    document.adoptedStyleSheets = [sheet];
  }, factor);
}
