import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const LIGHT = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  text: '#1F1B16',
  muted: '#665E53',
  divider: '#E4DED3',
  fieldBorder: '#8A8174',
  primary: '#1F5A4C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1EEE8',
  drop: '#A3301D',
  dropTint: '#FBE7E1',
  note: '#F6E9C8',
  scrim: '#1F1B1680',
  violet: '#8347A0',
  ochre: '#9A6700',
  blue: '#2563A8',
  rose: '#B03A6B',
};

export type Colors = typeof LIGHT;
export type Tone = keyof Colors;

const DARK: Colors = {
  background: '#14120F',
  surface: '#211E19',
  text: '#F2EDE4',
  muted: '#B0A798',
  divider: '#38332B',
  fieldBorder: '#7D7466',
  primary: '#7FCDB6',
  onPrimary: '#0C2620',
  primaryTint: '#1C332C',
  drop: '#FF9F8A',
  dropTint: '#42211A',
  note: '#3A301A',
  scrim: '#000000B3',
  violet: '#CDA2E8',
  ochre: '#E8BC5E',
  blue: '#8DBBF2',
  rose: '#F29BBF',
};

export const CANE = {
  tip: '#F0DCA8',
  bark: '#D29F45',
  grain: '#DDC283',
  thread: '#A3301D',
  cork: '#A9825A',
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { control: 14, card: 16, chip: 24, round: 999 } as const;
export const TOUCH_TARGET = 48;

/** Arrangements that recur on every screen. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  stack: { gap: SPACE.s },
  shrink: { flexShrink: 1, minWidth: 0 },
});

// Each font file has its PostScript name, so that one name serves iOS and Android.
const SERIF = 'Fraunces-SemiBold';
const REGULAR = 'Figtree-Regular';
const SEMIBOLD = 'Figtree-SemiBold';

export const TYPE = {
  title: { fontFamily: SERIF, fontSize: 30, lineHeight: 38 },
  stat: { fontFamily: SERIF, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  action: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  timer: { fontFamily: SEMIBOLD, fontSize: 76 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
