import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { spacing } from '../../theme/metrics';
import { SecondaryTitle } from './SecondaryTitle';
import { useFormatTitles, useTextLanguages } from './useLibrary';

interface TitleRowProps {
  title: Bilingual;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** A row with a title in both languages, on one line where they fit. */
export function TitleRow({ title, subtitle, leading, trailing, onPress }: TitleRowProps): ReactNode {
  const { primary } = useTextLanguages();
  const formatTitles = useFormatTitles();
  return (
    <Touchable
      aria-label={subtitle ? `${formatTitles(title)}, ${subtitle}` : formatTitles(title)}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title[primary]}
          </AppText>
          <SecondaryTitle title={title} style={styles.title} />
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
