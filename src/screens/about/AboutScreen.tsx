import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { DAILY_QUOTES } from '../../content/quoteLibrary';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { QuoteText } from '../inspiration/QuoteText';

const NAME_QUOTE = DAILY_QUOTES.find(({ ref }) => ref === 'Pirkei Avot 3:16');

const PRIVACY_TOPICS = [
  { key: 'storage', icon: 'phone-portrait', color: 'teal' },
  { key: 'network', icon: 'globe', color: 'blue' },
  { key: 'sharing', icon: 'share', color: 'orange' },
  { key: 'lock', icon: 'lock-closed', color: 'purple' },
] as const;

const CREDIT_TOPICS = [
  { key: 'library', icon: 'library', color: 'blue' },
  { key: 'quotes', icon: 'sparkles', color: 'gold' },
  { key: 'calendar', icon: 'calendar', color: 'green' },
  { key: 'fonts', icon: 'text', color: 'pink' },
] as const;

function TopicList({ topics }: { topics: typeof PRIVACY_TOPICS | typeof CREDIT_TOPICS }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {topics.map(({ key, icon, color }) => (
        <View key={key} style={styles.topic}>
          <IconTile icon={icon} color={color} />
          <View style={styles.topicText}>
            <AppText variant="bodyStrong">{t(`about.topics.${key}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`about.topics.${key}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <Logo size={88} />
        <AppText variant="screenTitle" align="center" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="italic" color="textSecondary" align="center">
          {t('about.subtitle')}
        </AppText>
        {version ? (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('about.version', { version })}
          </AppText>
        ) : null}
      </View>
      <Card>
        {NAME_QUOTE && <QuoteText quote={NAME_QUOTE} />}
        <AppText color="textSecondary" align="center">
          {t('about.nameOrigin')}
        </AppText>
      </Card>
      <Section title={t('about.privacy')}>
        <TopicList topics={PRIVACY_TOPICS} />
      </Section>
      <Section title={t('about.credits')}>
        <TopicList topics={CREDIT_TOPICS} />
      </Section>
      <ListCard>
        <ListRow
          title={t('about.licenses.title')}
          leading={<IconTile icon="document-text" color="slate" />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  name: { marginTop: spacing.sm },
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  topicText: { flex: 1, gap: 2 },
});
