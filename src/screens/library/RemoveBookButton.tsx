import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useConfirm } from '../../components/overlays/useConfirm';
import { getBookTitle, type SavedBook } from '../../domain/library/savedBookSchema';
import { useFormatSize, useTextLanguages } from './useLibrary';
import { useRemoveBook } from './useRemoveBook';

export function RemoveBookButton({ book }: { book: SavedBook }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removeBook = useRemoveBook();
  const formatSize = useFormatSize();
  const title = getBookTitle(book)[useTextLanguages().primary];

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('library.remove.title', { title }),
      message: t('library.remove.message', { size: formatSize(book.sizeBytes) }),
      confirmLabel: t('library.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeBook(book.title);
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={t('library.remove.label', { title })}
      onPress={() => void confirmRemoval()}
    />
  );
}
