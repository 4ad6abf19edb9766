import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ReaderOptions } from '../../domain/library/readingState';
import { listVisibleLanguages, type Segment } from '../../domain/library/segments';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { SegmentText } from './SegmentText';

interface SegmentRowProps {
  segment: Segment;
  layout: ReaderOptions['layout'];
  options: ReaderOptions;
}

export const SegmentRow = memo(function SegmentRow({ segment, layout, options }: SegmentRowProps): ReactNode {
  const { direction, formatNumeral } = useLocale();
  // Hebrew stays on the right and English on the left in every interface language.
  const startsAtRight = layout !== 'english';
  const rowStyle = [styles.row, startsAtRight !== (direction === 'rtl') && styles.reversed];
  const number = (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.number}>
      {formatNumeral(segment.number)}
    </AppText>
  );

  if (layout === 'sideBySide') {
    return (
      <View style={rowStyle}>
        <View style={styles.column}>
          <SegmentText html={segment.he} language="he" options={options} />
        </View>
        {number}
        <View style={styles.column}>
          <SegmentText html={segment.en} language="en" options={options} />
        </View>
      </View>
    );
  }
  return (
    <View style={rowStyle}>
      {number}
      <View style={styles.column}>
        {listVisibleLanguages(segment, layout).map((language) => (
          <SegmentText key={language} html={segment[language]} language={language} options={options} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 6, paddingVertical: spacing.lg },
  reversed: { flexDirection: 'row-reverse' },
  column: { flex: 1, gap: spacing.sm },
  number: { minWidth: 18 },
});
