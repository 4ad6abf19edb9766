import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Logo } from '../../components/Logo';
import { NightScreen } from '../../components/NightScreen';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../domain/language';
import { useSetting } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { RestoreButton } from '../backup/RestoreButton';

export function WelcomeStep({ onNext }: { onNext(): void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const currentLanguage = useSetting('language');
  return (
    <NightScreen
      footer={
        <>
          <Button label={t('onboarding.begin')} onPress={onNext} />
          <RestoreButton />
        </>
      }
    >
      <View style={styles.identity}>
        <Logo size={104} />
        <AppText role="heading" variant="screenTitle" align="center" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="italic" color="textSecondary" align="center">
          {t('onboarding.tagline')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('onboarding.privacy')}
        </AppText>
      </View>
      <View style={styles.languages}>
        <ChipGroup label={t('settings.language')} isCentered>
          {LANGUAGES.map((language) => (
            <Chip
              key={language}
              label={NATIVE_LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => settings.setLanguage(language)}
            />
          ))}
        </ChipGroup>
      </View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xxxl },
  languages: { maxWidth: 320, alignSelf: 'center' },
  name: { marginTop: spacing.md, fontSize: 40, lineHeight: 48 },
});
