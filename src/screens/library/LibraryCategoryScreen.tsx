import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { findCategory } from '../../domain/library/catalog';
import type { ScreenProps } from '../../navigation/routes';
import { CatalogRow } from './CatalogRow';
import { LoadStatus } from './LoadStatus';
import { OfflineBanner } from './OfflineBanner';
import { SavedBooks } from './SavedBooks';
import { useCatalog } from './useCatalog';
import { useIsOnline, useTextLanguages } from './useLibrary';

export function LibraryCategoryScreen({ navigation, route }: ScreenProps<'LibraryCategory'>): ReactNode {
  const { t } = useTranslation();
  const { path } = route.params;
  const { primary } = useTextLanguages();
  const isOnline = useIsOnline();
  const catalog = useCatalog();
  if (!isOnline) {
    return (
      <Screen title={t('library.title')} onBack={navigation.goBack}>
        <OfflineBanner />
        <SavedBooks />
      </Screen>
    );
  }
  const category = catalog.status === 'loaded' ? findCategory(catalog.value, path) : undefined;
  const nodes = category?.contents ?? [];
  const description = category?.description?.[primary];
  return (
    <ListScreen
      title={category?.title[primary] ?? t('library.title')}
      onBack={navigation.goBack}
      items={nodes}
      renderItem={(node, index) => (
        <CatalogRow node={node} parentPath={path} isFirst={index === 0} isLast={index === nodes.length - 1} />
      )}
    >
      <LoadStatus state={catalog} />
      {catalog.status === 'loaded' && !category && (
        <EmptyState
          icon="library-outline"
          title={t('library.noCategory.title')}
          message={t('library.noCategory.message')}
        />
      )}
      {description ? <AppText color="textSecondary">{description}</AppText> : null}
    </ListScreen>
  );
}
