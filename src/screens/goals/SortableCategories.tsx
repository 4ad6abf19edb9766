import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { listCategories, listCategoryGoals } from '../../domain/goals/categories';
import type { Category } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import type { ScrollRef } from '../../hooks/useScrollRef';
import { useStores } from '../../hooks/useStores';
import { radius, spacing } from '../../theme/metrics';

/** A touch that moves before this delay scrolls the screen instead. */
const DRAG_ACTIVATION_DELAY_MS = 300;

function CategoryRow({ category, onPress }: { category: Category; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const goalCount = useJournal((journal) => listCategoryGoals(journal.goals, category.id).length);
  return (
    <Card style={styles.row}>
      <ListRow
        title={category.name}
        subtitle={t('common.goalCount', { count: goalCount })}
        leading={<IconTile icon={category.icon} color={category.color} />}
        trailing={<Icon name="reorder-three" size={24} color="textSecondary" />}
        onPress={onPress}
      />
    </Card>
  );
}

interface SortableCategoriesProps {
  scrollRef: ScrollRef;
  onEdit(category: Category): void;
}

export function SortableCategories({ scrollRef, onEdit }: SortableCategoriesProps): ReactNode {
  const stores = useStores();
  const categories = useJournal((journal) => listCategories(journal.categories));
  // Lifting the finger after a drag can also reach the row as a press.
  const isDragging = useRef(false);
  return (
    <Sortable.Grid
      data={categories}
      keyExtractor={(category) => category.id}
      renderItem={({ item }) => <CategoryRow category={item} onPress={() => !isDragging.current && onEdit(item)} />}
      rowGap={spacing.sm}
      scrollableRef={scrollRef}
      overDrag="vertical"
      activeItemScale={1.03}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      onDragStart={() => {
        isDragging.current = true;
        stores.services.haptics.play('impact');
      }}
      onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && stores.categories.moveCategory(key, toIndex)}
      onActiveItemDropped={() => {
        isDragging.current = false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingHorizontal: 14, borderRadius: radius.row },
});
