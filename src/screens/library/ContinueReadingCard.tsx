import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { ReadingPosition } from '../../domain/library/readingState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { SecondaryTitle } from './SecondaryTitle';
import { useFormatTitles, useTextLanguages } from './useLibrary';

export function ContinueReadingCard({
  position: { bookTitle, sectionName },
}: {
  position: ReadingPosition;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { primary } = useTextLanguages();
  const formatTitles = useFormatTitles();
  return (
    <Touchable
      aria-label={`${t('library.continueReading')}, ${formatTitles(sectionName)}`}
      onPress={() => navigation.navigate('Reader', { bookTitle, sectionRef: sectionName.en })}
    >
      <LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <View style={styles.titles}>
          <AppText variant="overline" style={styles.text}>
            {t('library.continueReading')}
          </AppText>
          <AppText variant="section" numberOfLines={2} style={styles.text}>
            {sectionName[primary]}
          </AppText>
        </View>
        <SecondaryTitle title={sectionName} numberOfLines={1} style={styles.text} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  titles: { flexShrink: 1, gap: 2 },
  text: { flexShrink: 1, color: ON_BRAND_COLOR },
});
