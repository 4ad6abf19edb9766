import { useScrollToTop } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../domain/language';
import { REGIONS } from '../../domain/calendar/region';
import { APPEARANCES } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import { useScrollRef } from '../../hooks/useScrollRef';
import { useStores } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { LockSettingsRow } from '../lock/LockSettingsRow';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { ChoiceRow } from './ChoiceRow';
import { SkipRestDaysRow } from './SkipRestDaysRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { setLanguage, updateSettings } = useStores().settings;
  const settings = useJournal((journal) => journal.settings);
  const scrollRef = useScrollRef();
  useScrollToTop(scrollRef);
  return (
    <Screen
      scrollRef={scrollRef}
      title={t('settings.title')}
      actions={<IconButton icon="help" label={t('help.title')} onPress={() => navigate('Help')} />}
    >
      <ReminderSettings />
      <Section title={t('settings.privacyAndBackup')}>
        <ListCard>
          <LockSettingsRow />
          <BackupSettingsRow />
        </ListCard>
      </Section>
      <Section title={t('settings.general')}>
        <ListCard>
          <ChoiceRow
            title={t('settings.language')}
            leading={<IconTile icon="language" color="blue" />}
            values={LANGUAGES}
            selectedValue={settings.language}
            getLabel={(language) => NATIVE_LANGUAGE_NAMES[language]}
            onChange={setLanguage}
          />
          <ChoiceRow
            title={t('settings.appearance')}
            leading={<IconTile icon="contrast" color="slate" />}
            values={APPEARANCES}
            selectedValue={settings.appearance}
            getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
            onChange={(appearance) => updateSettings({ appearance })}
          />
          <ListRow
            title={t('categories.title')}
            leading={<IconTile icon="list" color="pink" />}
            onPress={() => navigate('Goals')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.restDays')}>
        <ListCard>
          <ChoiceRow
            title={t('settings.region')}
            message={t('settings.regionMessage')}
            leading={<IconTile icon="earth" color="teal" />}
            values={REGIONS}
            selectedValue={settings.region}
            getLabel={(region) => t(`settings.regions.${region}`)}
            onChange={(region) => updateSettings({ region })}
          />
          <SkipRestDaysRow leading={<IconTile icon="flame" color="orange" />} />
        </ListCard>
      </Section>
      <Section title={t('common.appName')}>
        <ListCard>
          <ListRow
            title={t('settings.showDisclaimer')}
            leading={<IconTile icon="information-circle" color="green" />}
            onPress={() => navigate('Disclaimer')}
          />
          <ListRow
            title={t('about.title')}
            leading={<IconTile icon="book" color="blue" />}
            onPress={() => navigate('About')}
          />
          <ListRow
            title={t('backup.erase.title')}
            titleColor="error"
            leading={<IconTile icon="trash" color="error" />}
            onPress={() => navigate('DeleteData')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
