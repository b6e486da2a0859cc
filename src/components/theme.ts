import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export type Tone = 'page' | 'primary' | 'soft' | 'strong' | 'caution' | 'danger' | 'stage';
export type ToneColors = { background: string; text: string };

const LIGHT_TONES: Record<Tone, ToneColors> = {
  page: { background: '#FFF7F2', text: '#33190F' },
  primary: { background: '#AE4A2C', text: '#FFF7F2' },
  soft: { background: '#F8DFD3', text: '#33190F' },
  strong: { background: '#4A2114', text: '#FFF7F2' },
  caution: { background: '#FBE7B8', text: '#453004' },
  danger: { background: '#8C1D2C', text: '#FFF7F2' },
  stage: { background: '#140C0A', text: '#FFF7F2' },
};

const DARK_TONES: Record<Tone, ToneColors> = {
  page: { background: '#1A100D', text: '#F3DFD5' },
  primary: { background: '#84391F', text: '#FCE9DF' },
  soft: { background: '#33201A', text: '#F3DFD5' },
  strong: { background: '#C49A87', text: '#1A100D' },
  caution: { background: '#3D300F', text: '#F5E0AE' },
  danger: { background: '#661C27', text: '#FFE3E3' },
  stage: { background: '#0B0706', text: '#F3DFD5' },
};

/** Colours drawn over a photo or a screen, the same in both themes. */
export const OVERLAY_COLORS = {
  mark: '#FFFFFF',
  selected: '#FFD45C',
  casing: 'rgba(20, 12, 10, 0.8)',
  scrim: 'rgba(11, 7, 6, 0.6)',
};

export const FONT_ASSETS = { Outfit_400Regular, Outfit_600SemiBold, Outfit_800ExtraBold };

export const TYPOGRAPHY = StyleSheet.create({
  numeral: { fontFamily: 'Outfit_800ExtraBold', fontSize: 96, letterSpacing: -3 },
  figure: { fontFamily: 'Outfit_800ExtraBold', fontSize: 52, letterSpacing: -2 },
  display: { fontFamily: 'Outfit_800ExtraBold', fontSize: 34, letterSpacing: -0.5 },
  value: { fontFamily: 'Outfit_800ExtraBold', fontSize: 28, letterSpacing: -0.5 },
  title: { fontFamily: 'Outfit_800ExtraBold', fontSize: 22, letterSpacing: 0 },
  label: { fontFamily: 'Outfit_600SemiBold', fontSize: 18, letterSpacing: 0 },
  body: { fontFamily: 'Outfit_400Regular', fontSize: 17, letterSpacing: 0.1 },
  caption: { fontFamily: 'Outfit_400Regular', fontSize: 15, letterSpacing: 0.1 },
});

export const SPACING = { gutter: 2, xs: 4, sm: 8, md: 12, lg: 20, xl: 32 };
export const TILE_HEIGHT = 60;
export const TOUCH_TARGET = 48;
/** Keeps a phone layout in a wide browser window. */
export const MAX_CONTENT_WIDTH = 520;

export const IsDarkContext = createContext(false);
/** The tone of the nearest enclosing block, from which text and icons take their colour. */
export const ToneContext = createContext<Tone>('page');

export function useTones(): Record<Tone, ToneColors> {
  return useContext(IsDarkContext) ? DARK_TONES : LIGHT_TONES;
}

export function useTextColor(): string {
  return useTones()[useContext(ToneContext)].text;
}
