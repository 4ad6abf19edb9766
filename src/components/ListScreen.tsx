import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../theme/metrics';
import type { HeaderProps } from './Header';
import { isUnderHeader, ScreenFrame } from './Screen';

const NO_SCROLL_ANCHOR = { disabled: true };

type ListOptions<Item> = Pick<
  FlashListProps<Item>,
  'getItemType' | 'initialScrollIndex' | 'onViewableItemsChanged' | 'viewabilityConfig'
>;

interface ListScreenProps<Item> extends Omit<HeaderProps, 'isScrolled'>, PropsWithChildren {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactNode;
  /** A new key starts a new list, with its own scroll position. */
  listKey?: string;
  listOptions?: ListOptions<Item>;
  listFooter?: ReactNode;
  footer?: ReactNode;
}

/** A screen that scrolls `children` and then a virtualized list, in one column. */
export function ListScreen<Item>({
  items,
  renderItem,
  listKey,
  listOptions,
  listFooter,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const [scroll, setScroll] = useState({ listKey, isScrolled: false });
  const isScrolled = scroll.listKey === listKey && scroll.isScrolled;
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <FlashList
        key={listKey}
        {...listOptions}
        data={items}
        renderItem={({ item, index }) => <View style={contentColumn}>{renderItem(item, index)}</View>}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListFooterComponent={<View style={styles.footer}>{listFooter}</View>}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        onScroll={(event) => {
          if (isUnderHeader(event) !== isScrolled) setScroll({ listKey, isScrolled: !isScrolled });
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md },
});
