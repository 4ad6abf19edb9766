import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSlice } from '../../components/CardSlice';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { Sheet } from '../../components/overlays/Sheet';
import { Section } from '../../components/Section';
import { FONT_NOTICES, getLicenseParagraphs, LIBRARY_NOTICES, type LicenseNotice } from '../../content/licenseNotices';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

function LicenseSheet({ notice }: { notice: LicenseNotice }): ReactNode {
  // License texts are in English, so they align left in every interface language.
  const align = useLocale().direction === 'rtl' ? 'end' : 'start';
  return (
    <Sheet title={notice.name}>
      <View accessibilityLanguage="en" style={styles.licenseText}>
        <AppText variant="captionStrong" align={align}>
          {notice.copyright}
        </AppText>
        {getLicenseParagraphs(notice).map((paragraph, index) => (
          <AppText key={index} variant="caption" color="textSecondary" align={align}>
            {paragraph}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
}

function NoticeRow({ notice }: { notice: LicenseNotice }): ReactNode {
  const { openOverlay } = useOverlays();
  return (
    <ListRow
      title={notice.name}
      subtitle={notice.license}
      onPress={() => void openOverlay(() => <LicenseSheet notice={notice} />)}
    />
  );
}

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('about.licenses.title')}
      onBack={navigation.goBack}
      items={LIBRARY_NOTICES}
      renderItem={(notice, index) => (
        <CardSlice isFirst={index === 0} isLast={index === LIBRARY_NOTICES.length - 1}>
          <NoticeRow notice={notice} />
        </CardSlice>
      )}
    >
      <AppText color="textSecondary">{t('about.licenses.message')}</AppText>
      <Section title={t('about.topics.fonts.title')}>
        <ListCard>
          {FONT_NOTICES.map((notice) => (
            <NoticeRow key={notice.name} notice={notice} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('about.licenses.libraries')} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  licenseText: { gap: spacing.md },
});
