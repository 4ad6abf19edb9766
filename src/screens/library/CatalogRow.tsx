import type { ReactNode } from 'react';
import { CardSlice } from '../../components/CardSlice';
import { Icon } from '../../components/Icon';
import type { CatalogNode } from '../../domain/library/catalog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TitleRow } from './TitleRow';
import { useTextLanguages } from './useLibrary';

interface CatalogRowProps {
  node: CatalogNode;
  /** The path of the category that holds `node`. */
  parentPath?: readonly string[];
  isFirst: boolean;
  isLast: boolean;
}

export function CatalogRow({ node, parentPath = [], isFirst, isLast }: CatalogRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { primary } = useTextLanguages();

  function openNode(): void {
    if (node.contents) navigation.push('LibraryCategory', { path: [...parentPath, node.title.en] });
    else navigation.navigate('Book', { bookTitle: node.title.en });
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <TitleRow
        title={node.title}
        subtitle={node.description?.[primary]}
        trailing={
          <Icon
            name={node.contents ? 'chevron-forward' : 'book-outline'}
            size={18}
            color={node.contents ? 'textSecondary' : 'accent'}
          />
        }
        onPress={openNode}
      />
    </CardSlice>
  );
}
