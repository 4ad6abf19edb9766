import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Quote } from '../../content/quoteLibrary';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SOURCE_LINE_HEIGHT_RATIO } from '../../theme/typography';

const LARGE_ORIGINAL_SIZE = 26;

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
  return (
    <View style={isLarge ? styles.largeQuote : styles.quote}>
      <AppText variant="source" align="center" accessibilityLanguage="he" style={isLarge && styles.largeOriginal}>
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
  largeOriginal: {
    fontSize: LARGE_ORIGINAL_SIZE,
    lineHeight: Math.round(LARGE_ORIGINAL_SIZE * SOURCE_LINE_HEIGHT_RATIO),
  },
  rule: { width: 40, height: 2, alignSelf: 'center', borderRadius: 1, backgroundColor: colors.pointsFill },
}));
