import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Quote } from '../../content/quoteLibrary';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SOURCE_LINE_HEIGHT_RATIO } from '../../theme/typography';

const ORIGINAL_FONT_SIZES = { compact: 20, largeAndLong: 22, large: 26 };
const MAX_SHORT_QUOTE_WORD_COUNT = 12;

function chooseOriginalFontSize({ original }: Quote, isLarge: boolean): number {
  if (!isLarge) return ORIGINAL_FONT_SIZES.compact;
  const isLong = original.split(' ').length > MAX_SHORT_QUOTE_WORD_COUNT;
  return isLong ? ORIGINAL_FONT_SIZES.largeAndLong : ORIGINAL_FONT_SIZES.large;
}

interface QuoteTextProps {
  quote: Quote;
  /** For a quote that is the focus of its screen. */
  isLarge?: boolean;
}

/** The original, its translation where the interface language has one, and its source. */
export function QuoteText({ quote, isLarge = false }: QuoteTextProps): ReactNode {
  const styles = useStyles();
  const { language } = useLocale();
  const translation = quote.translations[language];
  const fontSize = chooseOriginalFontSize(quote, isLarge);
  return (
    <View style={isLarge ? styles.largeQuote : styles.quote}>
      <AppText
        variant="source"
        align="center"
        accessibilityLanguage="he"
        style={{ fontSize, lineHeight: Math.round(fontSize * SOURCE_LINE_HEIGHT_RATIO) }}
      >
        {quote.original}
      </AppText>
      {isLarge && <View style={styles.rule} />}
      {translation ? (
        // Hebrew has no italic, and its bold serif would outweigh the original.
        <AppText variant={language === 'he' ? 'body' : 'italic'} align="center">
          {translation}
        </AppText>
      ) : null}
      <AppText variant={isLarge ? 'label' : 'caption'} color={isLarge ? 'pointsText' : 'textSecondary'} align="center">
        {quote.source[language]}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { gap: 6 },
  largeQuote: { gap: spacing.lg },
  rule: { width: 40, height: 2, alignSelf: 'center', borderRadius: 1, backgroundColor: colors.pointsFill },
}));
