import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { listCategories } from '../../domain/goals/categories';
import { MAX_FOCUS_NOTE_LENGTH } from '../../domain/journal/limits';
import { useJournal } from '../../hooks/useJournal';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { FocusForm } from './useFocusForm';

export function FocusFormFields({ form }: { form: FocusForm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { categoryColors } = useTheme();
  const categories = useJournal((journal) => listCategories(journal.categories));
  return (
    <View style={styles.fields}>
      <Section title={t('focus.form.area')}>
        {categories.length === 0 ? (
          <Chip icon="add" label={t('categories.new')} onPress={() => navigation.navigate('Goals')} />
        ) : (
          <ChipGroup label={t('focus.form.area')}>
            {categories.map(({ id, name, icon, color }) => (
              <Chip
                key={id}
                icon={icon}
                iconTint={categoryColors[color]}
                label={name}
                isSelected={form.fields.categoryId === id}
                onPress={() => form.change({ categoryId: id })}
              />
            ))}
          </ChipGroup>
        )}
        <FieldError message={form.categoryError} />
      </Section>
      <TextField
        multiline
        label={t('focus.form.note')}
        placeholder={t('focus.form.notePlaceholder')}
        value={form.fields.note}
        maxCodePoints={MAX_FOCUS_NOTE_LENGTH}
        error={form.noteError}
        onChangeText={(note) => form.change({ note })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
