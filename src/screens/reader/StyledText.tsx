import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { AppText, TextSpan } from '../../components/AppText';
import { applyHebrewOptions } from '../../domain/library/hebrewText';
import type { TextRun } from '../../domain/library/markup';
import type { ReaderOptions } from '../../domain/library/readingState';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { detectScript } from '../../domain/text';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/ThemeContext';
import { FONT_FAMILIES, SOURCE_LINE_HEIGHT_RATIO } from '../../theme/typography';

const { hebrew, latin } = FONT_FAMILIES;
const SIZE_RATIOS = { small: 0.8, big: 1.15 };

/** A custom font has no synthetic bold or italic on a phone, so each style is a family of its own. */
const TYPEFACES = {
  he: {
    regular: hebrew.source,
    bold: hebrew.title,
    italic: hebrew.source,
    fontSize: 20,
    lineRatio: SOURCE_LINE_HEIGHT_RATIO,
    direction: 'rtl',
  },
  en: {
    regular: latin.regular,
    bold: latin.strong,
    italic: latin.italic,
    fontSize: 16,
    lineRatio: 1.5,
    direction: 'ltr',
  },
} as const;

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

interface StyledTextProps {
  runs: readonly TextRun[];
  language: keyof Bilingual;
  options: ReaderOptions;
}

/** Source text in its own font and direction, whatever the interface language. */
export function StyledText({ runs, language, options }: StyledTextProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const typeface = TYPEFACES[language];
  const fontSize = (typeface.fontSize * options.textPercent) / 100;
  // Android ignores writingDirection and follows the first letter, which in a translation can be a Hebrew one.
  const startsInHebrew = detectScript(runs.map((run) => run.text).join('')) === 'hebrew';
  const needsDirectionMark = startsInHebrew !== (language === 'he');

  function getRunStyle(run: TextRun): TextStyle {
    if (run.isFootnoteMarker)
      return { color: colors.accent, fontFamily: latin.strong, fontSize: fontSize * SIZE_RATIOS.small };
    const uprightFamily = run.isBold ? typeface.bold : typeface.regular;
    return {
      fontFamily: run.isItalic ? typeface.italic : uprightFamily,
      fontSize: run.size ? fontSize * SIZE_RATIOS[run.size] : undefined,
      textDecorationLine: run.isUnderlined ? 'underline' : 'none',
    };
  }

  return (
    <AppText
      align={typeface.direction === direction ? 'start' : 'end'}
      style={{
        fontFamily: typeface.regular,
        fontSize,
        lineHeight: Math.round(fontSize * typeface.lineRatio),
        writingDirection: typeface.direction,
      }}
    >
      {needsDirectionMark && DIRECTION_MARKS[typeface.direction]}
      {runs.map((run, index) => (
        <TextSpan key={index} style={getRunStyle(run)}>
          {run.isFootnoteMarker ? `[${run.text}]` : applyHebrewOptions(run.text, options)}
        </TextSpan>
      ))}
    </AppText>
  );
}
