import type { Script } from '../domain/text';
import type { FontFamily } from './fonts';

export type FontRole = 'title' | 'italic' | 'regular' | 'strong' | 'source';

export const FONT_FAMILIES: Record<Script, Record<FontRole, FontFamily>> = {
  latin: {
    title: 'Fraunces_600SemiBold',
    italic: 'Fraunces_600SemiBold_Italic',
    regular: 'Figtree_400Regular',
    strong: 'Figtree_600SemiBold',
    source: 'NotoSerifHebrew_400Regular',
  },
  hebrew: {
    title: 'FrankRuhlLibre_700Bold',
    italic: 'FrankRuhlLibre_700Bold',
    regular: 'Rubik_400Regular',
    strong: 'Rubik_500Medium',
    source: 'NotoSerifHebrew_400Regular',
  },
  cyrillic: {
    title: 'Lora_600SemiBold',
    italic: 'Lora_600SemiBold_Italic',
    regular: 'Rubik_400Regular',
    strong: 'Rubik_500Medium',
    source: 'NotoSerifHebrew_400Regular',
  },
};

/** Frank Ruhl Libre draws smaller letters than the other title fonts, and Hebrew has no capitals for an overline. */
const HEBREW_SIZE_INCREASE = 2;

export const MAX_FONT_SCALE = 1.6;
export const SOURCE_LINE_HEIGHT_RATIO = 1.65;

const VARIANTS = {
  screenTitle: { role: 'title', fontSize: 30, lineHeight: 38 },
  title: { role: 'title', fontSize: 24, lineHeight: 30 },
  section: { role: 'title', fontSize: 20, lineHeight: 26 },
  cardTitle: { role: 'title', fontSize: 18, lineHeight: 24 },
  italic: { role: 'italic', fontSize: 17, lineHeight: 24 },
  body: { role: 'regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { role: 'strong', fontSize: 16, lineHeight: 22 },
  label: { role: 'strong', fontSize: 14, lineHeight: 18 },
  caption: { role: 'regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { role: 'strong', fontSize: 13, lineHeight: 18 },
  overline: { role: 'strong', fontSize: 12, lineHeight: 16 },
  number: { role: 'strong', fontSize: 20, lineHeight: 26 },
  largeNumber: { role: 'strong', fontSize: 34, lineHeight: 40 },
  /** Vocalized Hebrew. The other fonts have no cantillation marks. */
  source: { role: 'source', fontSize: 22, lineHeight: Math.round(22 * SOURCE_LINE_HEIGHT_RATIO) },
} as const satisfies Record<string, { role: FontRole; fontSize: number; lineHeight: number }>;

export type TextVariant = keyof typeof VARIANTS;

export interface FontStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  fontVariant?: ['tabular-nums'];
  textTransform?: 'uppercase';
  letterSpacing?: number;
}

export function getFontStyle(variant: TextVariant, script: Script): FontStyle {
  const { role, fontSize, lineHeight } = VARIANTS[variant];
  const style: FontStyle = { fontFamily: FONT_FAMILIES[script][role], fontSize, lineHeight };
  if (variant === 'number' || variant === 'largeNumber') style.fontVariant = ['tabular-nums'];
  if (script === 'hebrew' && (role === 'title' || role === 'italic' || variant === 'overline')) {
    style.fontSize += HEBREW_SIZE_INCREASE;
    style.lineHeight += HEBREW_SIZE_INCREASE;
  }
  if (variant === 'overline' && script !== 'hebrew') {
    style.textTransform = 'uppercase';
    style.letterSpacing = 1.1;
  }
  return style;
}
