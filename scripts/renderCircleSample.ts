// Draws the fake camera's default photo: a card with a printed 20 mm circle, seen from above.
import sharp from 'sharp';
import { CARD_CORNER_RADIUS_MM, CARD_SIZE_MM } from '../src/utils/cardCalibration';

const PIXELS_PER_MM = 9;
const ROTATION_DEGREES = -4;
const CIRCLE_DIAMETER_MM = 20;

const { width, height } = CARD_SIZE_MM;
const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
  <radialGradient id="table" r="0.8"><stop stop-color="#66777a"/><stop offset="1" stop-color="#3b484d"/></radialGradient>
  <rect width="1200" height="1600" fill="url(#table)"/>
  <g transform="translate(600 800) rotate(${ROTATION_DEGREES}) scale(${PIXELS_PER_MM})">
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${CARD_CORNER_RADIUS_MM}" fill="#f3efe8"/>
    <circle r="${CIRCLE_DIAMETER_MM / 2}" fill="#27324a"/>
    <g font-family="sans-serif" font-size="3" fill="#77726b">
      <text x="-37" y="-19">TEST CARD</text>
      <text x="37" y="21" text-anchor="end">${CIRCLE_DIAMETER_MM} mm circle</text>
    </g>
  </g>
</svg>`;

void sharp(Buffer.from(svg)).blur(0.7).jpeg({ quality: 88 }).toFile('dev/samples/circle.jpg');
