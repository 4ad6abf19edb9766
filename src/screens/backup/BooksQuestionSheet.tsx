import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import type { BooksAnswer, BooksQuestion } from '../../stores/backup/exportStore';

export function BooksQuestionSheet({
  megabytes,
  canInclude,
  onAnswer,
}: BooksQuestion & { onAnswer(answer: BooksAnswer): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={canInclude ? t('backup.books.title') : t('backup.books.tooLargeTitle')}
      footer={
        <>
          <Button label={t('backup.books.omit')} onPress={() => onAnswer('omit')} />
          {canInclude && (
            <Button variant="secondary" label={t('backup.books.include')} onPress={() => onAnswer('include')} />
          )}
        </>
      }
    >
      <AppText color="textSecondary">
        {canInclude
          ? t('backup.books.large', { megabytes })
          : t('backup.books.tooLarge', { limit: MAX_BACKUP_MEGABYTES })}
      </AppText>
    </Sheet>
  );
}
