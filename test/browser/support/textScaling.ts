/** Multiplies every font size that the app sets, as a phone's text-size setting does. */
export function scaleText(page, factor) {
  return page.addInitScript((scale) => {
    window.addEventListener('load', () => {
      for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
        if (style?.fontSize.endsWith('px'))
          style.fontSize = `${scale * parseFloat(style.fontSize)}px`;
      }
    });
  }, factor);
}
