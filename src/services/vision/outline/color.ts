/** Added to brightness before a ratio is taken, so that noise in dark areas is not amplified. */
const BLACK_OFFSET_LEVELS = 16;
/** A shadow changes brightness far more than chromaticity, so chromaticity counts for more. */
const CHROMA_WEIGHT = 1.5;

/**
 * Writes log luma and two opponent chromaticities to `output`, from index `offset`. Distances in
 * this space ("contrast") do not depend on exposure: 0.1 is about a 10% change in brightness.
 */
export function writeOpponentColor(
  red: number,
  green: number,
  blue: number,
  output: Float32Array,
  offset: number,
): void {
  const chromaScale = CHROMA_WEIGHT / ((red + green + blue) / 3 + BLACK_OFFSET_LEVELS);
  output[offset] = Math.log(0.299 * red + 0.587 * green + 0.114 * blue + BLACK_OFFSET_LEVELS);
  output[offset + 1] = (red - green) * chromaScale;
  output[offset + 2] = ((red + green) / 2 - blue) * chromaScale * BLUE_WEIGHT;
}
const BLUE_WEIGHT = 0.8;
