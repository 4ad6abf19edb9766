import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ScreenFrame } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FONT_NOTICES, getLicenseParagraphs, LIBRARY_NOTICES, type LicenseNotice } from '../../content/licenseNotices';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/routes';
import { contentColumn, spacing } from '../../theme/metrics';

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
      subtitle={`${notice.license} · ${notice.copyright}`}
      onPress={() => void openOverlay(() => <LicenseSheet notice={notice} />)}
    />
  );
}

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.header]}>
      <AppText color="textSecondary">{t('about.licenses.message')}</AppText>
      <Section title={t('about.topics.fonts.title')}>
        <ListCard>
          {FONT_NOTICES.map((notice) => (
            <NoticeRow key={notice.name} notice={notice} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('about.licenses.libraries')} />
    </View>
  );
}

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('about.licenses.title')} onBack={navigation.goBack}>
      <FlashList
        data={LIBRARY_NOTICES}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={ListHeader}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListCard>
              <NoticeRow notice={item} />
            </ListCard>
          </View>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  row: { ...contentColumn, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  licenseText: { gap: spacing.md },
});
