import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getDailyQuote } from '../../domain/dailyQuote';
import { createSharedDay } from '../../domain/days/sharedDay';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useJournal } from '../../hooks/useJournal';
import { useServices } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { QuoteText } from '../inspiration/QuoteText';
import { SharedDaySummary } from './SharedDaySummary';
import { SharePicture } from './SharePicture';

export function ShareScreen({ navigation, route }: ScreenProps<'Share'>): ReactNode {
  const { subject, date } = route.params;
  const { t } = useTranslation();
  const { files, viewCapture } = useServices();
  const pictureRef = useRef<ComponentRef<typeof View>>(null);
  const [includesTitles, setIncludesTitles] = useState(false);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const journal = useJournal((currentJournal) => currentJournal);
  const day = subject === 'day' ? createSharedDay(journal, date, includesTitles) : undefined;
  useAnnouncement(status === 'failed' ? t('share.failedTitle') : undefined);

  async function sharePicture(): Promise<void> {
    setStatus('sharing');
    try {
      await files.shareImage(await viewCapture.capturePng(pictureRef));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen
      title={t('share.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {status === 'failed' && (
            <Notice
              tone="error"
              icon="alert-circle"
              title={t('share.failedTitle')}
              message={t('share.failedMessage')}
            />
          )}
          <Button icon="share-outline" label={t('share.action')} isBusy={status === 'sharing'} onPress={sharePicture} />
        </>
      }
    >
      {day && day.progress.doneCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('share.showTitles')}
            subtitle={t('share.showTitlesHint')}
            isOn={includesTitles}
            onChange={setIncludesTitles}
          />
        </ListCard>
      )}
      <SharePicture ref={pictureRef} date={date}>
        {day ? <SharedDaySummary day={day} /> : <QuoteText isLarge quote={getDailyQuote(date)} />}
      </SharePicture>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('share.previewNote')}
      </AppText>
    </Screen>
  );
}
