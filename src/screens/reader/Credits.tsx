import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Credit } from '../../domain/library/savedBookSchema';

export function Credits({ credits = [] }: { credits?: readonly Credit[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.credits}>
      <AppText variant="captionStrong" color="textSecondary" align="center">
        {t('library.reader.source')}
      </AppText>
      {credits.map(({ language, versionTitle, license }) => (
        <AppText key={`${language}:${versionTitle}`} variant="caption" color="textSecondary" align="center">
          {t(`library.reader.credit.${language}`, {
            versionTitle,
            license: license && license !== 'unknown' ? license : t('library.reader.unknownLicense'),
          })}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { gap: 2 },
});
