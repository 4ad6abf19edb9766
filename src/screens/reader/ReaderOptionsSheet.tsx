import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Section } from '../../components/Section';
import { HEBREW_MARKS, READER_LAYOUTS, TEXT_PERCENT } from '../../domain/library/readingState';
import { spacing } from '../../theme/metrics';
import { useLibrary } from '../library/useLibrary';

export function ReaderOptionsSheet(): ReactNode {
  const { t } = useTranslation();
  const { reading } = useLibrary();
  const options = useStore(reading, (state) => state.options);
  const { textPercent } = options;
  return (
    <Sheet title={t('library.options.title')}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.label}>
          {t('library.options.textSize')}
        </AppText>
        <IconButton
          icon="remove"
          variant="muted"
          label={t('library.options.smaller')}
          isDisabled={textPercent <= TEXT_PERCENT.min}
          onPress={() => reading.updateOptions({ textPercent: textPercent - TEXT_PERCENT.step })}
        />
        <AppText variant="number">{`${textPercent}%`}</AppText>
        <IconButton
          icon="add"
          variant="muted"
          label={t('library.options.larger')}
          isDisabled={textPercent >= TEXT_PERCENT.max}
          onPress={() => reading.updateOptions({ textPercent: textPercent + TEXT_PERCENT.step })}
        />
      </View>
      <Section title={t('library.options.layout')}>
        <ChipGroup label={t('library.options.layout')}>
          {READER_LAYOUTS.map((layout) => (
            <Chip
              key={layout}
              isMuted
              label={t(`library.options.layouts.${layout}`)}
              isSelected={layout === options.layout}
              onPress={() => reading.updateOptions({ layout })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('library.options.hebrewMarks')}>
        <ChipGroup label={t('library.options.hebrewMarks')}>
          {HEBREW_MARKS.map((hebrewMarks) => (
            <Chip
              key={hebrewMarks}
              isMuted
              label={t(`library.options.marks.${hebrewMarks}`)}
              isSelected={hebrewMarks === options.hebrewMarks}
              onPress={() => reading.updateOptions({ hebrewMarks })}
            />
          ))}
        </ChipGroup>
      </Section>
      <SwitchRow
        title={t('library.options.divineName')}
        isOn={options.abbreviatesDivineName}
        onChange={(abbreviatesDivineName) => reading.updateOptions({ abbreviatesDivineName })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  label: { flex: 1 },
});
