// Draws the icon, adaptive icon, splash image and favicon in assets/ from the dove's shapes.
import sharp from 'sharp';
import { DOVE_PATHS } from '../src/components/common/doveShapes';

const TERRACOTTA = '#AE4A2C';

/** `margin` is in units of the dove's 100 x 100 box. */
const IMAGES = [
  { name: 'icon', sizePx: 1024, margin: 20, isOpaque: true },
  { name: 'favicon', sizePx: 64, margin: 10, isOpaque: true },
  { name: 'adaptive-icon', sizePx: 1024, margin: 48, isOpaque: false },
  { name: 'splash', sizePx: 512, margin: 12, isOpaque: false },
];

for (const { name, sizePx, margin, isOpaque } of IMAGES) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <path d="${DOVE_PATHS.wing}" fill="#EDB39C"/>
    <path d="${DOVE_PATHS.body}${DOVE_PATHS.eye}" fill="#FFF7F2" fill-rule="evenodd"/>
  </svg>`;
  void sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: TERRACOTTA })
    .toFile(`assets/${name}.png`);
}
