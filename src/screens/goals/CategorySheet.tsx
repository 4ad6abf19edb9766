import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/overlays/Sheet';
import { TextField } from '../../components/TextField';
import {
  createBlankCategory,
  findCategoryByName,
  listCategories,
  type CategoryFields,
} from '../../domain/goals/categories';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/journal/limits';
import type { Category } from '../../domain/journal/schema';
import { validateRequiredText } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraft } from '../../hooks/useDraft';
import { useJournal } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { useTryAction } from '../../hooks/useTryAction';
import { spacing } from '../../theme/metrics';
import { translateCategoryNameError } from '../goalEditor/translateGoalFormErrors';
import { CategoryStylePicker } from './CategoryStylePicker';

/** The alternative to dragging. A move applies at once. */
function PositionControl({ categoryId }: { categoryId: string }): ReactNode {
  const { t } = useTranslation();
  const { moveCategory } = useStores().categories;
  const categories = useJournal((journal) => listCategories(journal.categories));
  const index = categories.findIndex(({ id }) => id === categoryId);
  const description = t('categories.position', { position: index + 1, total: categories.length });
  useAnnouncement(description);
  return (
    <View style={styles.position}>
      <AppText variant="bodyStrong" style={styles.positionText}>
        {description}
      </AppText>
      <IconButton
        icon="arrow-up"
        variant="muted"
        label={t('categories.moveUp')}
        isDisabled={index === 0}
        onPress={() => moveCategory(categoryId, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="muted"
        label={t('categories.moveDown')}
        isDisabled={index === categories.length - 1}
        onPress={() => moveCategory(categoryId, index + 1)}
      />
    </View>
  );
}

interface CategorySheetProps {
  /** Undefined for a new category. */
  category: Category | undefined;
  onSaved(): void;
  onDelete(): void;
}

export function CategorySheet({ category, onSaved, onDelete }: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveCategory } = useStores().categories;
  const tryAction = useTryAction();
  const categories = useJournal((journal) => journal.categories);
  // A sheet closes with one stray tap, so its edits are kept for the next time that it opens.
  const [draft, setDraft] = useDraft<CategoryFields>(`category:${category?.id ?? ''}`);
  const [fields, setFields] = useState(
    () =>
      draft ??
      (category
        ? { name: category.name, icon: category.icon, color: category.color }
        : createBlankCategory(categories)),
  );
  const [error, setError] = useState<string>();

  function updateFields(changes: Partial<CategoryFields>): void {
    setFields({ ...fields, ...changes });
    setDraft({ ...fields, ...changes });
    setError(undefined);
  }

  function findNameError(): string | undefined {
    const textError = validateRequiredText(fields.name, MAX_CATEGORY_NAME_LENGTH);
    if (textError) return translateCategoryNameError(t, textError);
    const otherCategories = categories.filter(({ id }) => id !== category?.id);
    const isTaken = fields.name !== category?.name && findCategoryByName(otherCategories, fields.name);
    return isTaken ? t('categories.nameTaken') : undefined;
  }

  function submitForm(): void {
    const nameError = findNameError();
    setError(nameError);
    if (nameError || !tryAction(() => saveCategory(fields, category?.id))) return;
    setDraft(undefined);
    onSaved();
  }

  return (
    <Sheet
      title={category ? t('categories.edit') : t('categories.new')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <TextField
        label={t('categories.name')}
        autoFocus={!category}
        value={fields.name}
        maxCodePoints={MAX_CATEGORY_NAME_LENGTH}
        error={error}
        onChangeText={(name) => updateFields({ name })}
      />
      <CategoryStylePicker icon={fields.icon} color={fields.color} onChange={updateFields} />
      {category && <PositionControl categoryId={category.id} />}
      {category && (
        <Button variant="dangerSecondary" icon="trash-outline" label={t('categories.delete')} onPress={onDelete} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.xs },
  positionText: { flex: 1 },
});
