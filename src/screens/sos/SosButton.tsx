import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/metrics';

/** On a narrower screen, or at a larger text size, the greeting beside the button needs the icon's width. */
const MIN_WIDTH_FOR_ICON = 390;

export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Button
      isCompact
      variant="dangerSecondary"
      icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? 'help-buoy' : undefined}
      label={t('sos.button')}
      accessibilityHint={t('sos.title')}
      onPress={() => navigation.navigate('Sos')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
