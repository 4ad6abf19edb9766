import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { useChoose } from '../../components/overlays/useChoose';
import { useConfirm } from '../../components/overlays/useConfirm';
import { listCategories, listCategoryGoals } from '../../domain/goals/categories';
import type { Category } from '../../domain/journal/schema';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { CategorySheet } from './CategorySheet';

/** Returns a function that opens the sheet of `category`, or of a new category, and runs a requested deletion. */
export function useCategoryEditor(): (category?: Category) => Promise<void> {
  const { t } = useTranslation();
  const stores = useStores();
  const { openOverlay, showSnackbar } = useOverlays();
  const confirm = useConfirm();
  const choose = useChoose();

  function confirmDeletion(category: Category, target?: Category): Promise<boolean> {
    return confirm({
      icon: 'trash',
      title: t('categories.deleteTitle', { name: category.name }),
      message: target ? t('categories.moveAndDeleteMessage', { name: target.name }) : t('categories.deleteMessage'),
      confirmLabel: target ? t('categories.moveAndDelete') : t('common.delete'),
      isDestructive: true,
    });
  }

  async function chooseTarget(category: Category): Promise<Category | undefined> {
    const candidates = listCategories(stores.journal.getState().journal.categories).filter(
      ({ id }) => id !== category.id,
    );
    if (candidates.length === 0) {
      showSnackbar({ text: t('categories.noOtherCategory') });
      return undefined;
    }
    const targetId = await choose({
      title: t('categories.moveTitle'),
      message: t('categories.moveMessage', { name: category.name }),
      options: candidates.map(({ id, name, icon, color }) => ({
        value: id,
        label: name,
        leading: <IconTile icon={icon} color={color} />,
      })),
    });
    return candidates.find(({ id }) => id === targetId);
  }

  async function deleteCategory(category: Category): Promise<void> {
    const hasGoals = listCategoryGoals(stores.journal.getState().journal.goals, category.id).length > 0;
    const target = hasGoals ? await chooseTarget(category) : undefined;
    if (hasGoals && !target) return;
    if (await confirmDeletion(category, target)) await stores.categories.deleteCategory(category.id, target?.id);
  }

  return async (category) => {
    const result = await openOverlay<'delete'>((close) => (
      <CategorySheet category={category} onSaved={() => close()} onDelete={() => close('delete')} />
    ));
    if (category && result === 'delete') await deleteCategory(category);
  };
}
