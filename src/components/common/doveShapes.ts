/** The dove in a 100 x 100 box, shared by the in-app mark and the icon script. */
export const DOVE_PATHS = {
  wing: 'M24 12A40 40 0 0 1 64 52H24Z',
  body: 'M4 52H60V40A14 14 0 0 1 87.1 35L98 42L88 46V52A36 36 0 0 1 26.5 77.5L4 77.5L17 61Z',
  eye: 'M74 39a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0 -5.2 0Z',
};
