import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { listCategories } from '../../domain/goals/categories';
import type { CategoryChoice } from '../../domain/goals/goalForm';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/journal/limits';
import { useJournal } from '../../hooks/useJournal';
import { spacing } from '../../theme/metrics';
import type { FieldProps } from './fieldProps';

export function CategoryField({ value, error, onChange }: FieldProps<CategoryChoice>): ReactNode {
  const { t } = useTranslation();
  const categories = useJournal((journal) => listCategories(journal.categories));
  const isNew = 'newName' in value;
  return (
    <Section title={t('goalEditor.category')}>
      <ChipGroup label={t('goalEditor.category')}>
        {categories.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={!isNew && value.id === id} onPress={() => onChange({ id })} />
        ))}
        <Chip
          icon="add"
          label={t('categories.new')}
          isSelected={isNew}
          onPress={() => onChange(isNew ? value : { newName: '' })}
        />
      </ChipGroup>
      {isNew && (
        <View style={styles.nameField}>
          <TextField
            autoFocus={categories.length > 0}
            label={t('categories.name')}
            value={value.newName}
            maxCodePoints={MAX_CATEGORY_NAME_LENGTH}
            error={error}
            onChangeText={(newName) => onChange({ newName })}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  nameField: { marginTop: spacing.sm },
});
