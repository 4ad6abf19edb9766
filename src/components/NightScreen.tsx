import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { nightTheme } from '../theme/colors';
import { contentColumn, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { ThemeContext } from '../theme/ThemeContext';
import { HeaderDate } from './HeaderDate';
import { IconButton } from './IconButton';
import { NightSky } from './NightSky';
import { SystemBars } from './SystemBars';

interface NightScreenProps extends PropsWithChildren {
  onBack?(): void;
  footer?: ReactNode;
  dawnOpacity?: number;
}

/** The frame of the screens before the journal: onboarding and the lock. Its children use the night theme. */
export function NightScreen({ onBack, footer, dawnOpacity = 0.4, children }: NightScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBack(onBack !== undefined, () => onBack?.());
  return (
    <ThemeContext value={nightTheme}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <SystemBars />
        <NightSky dawnOpacity={dawnOpacity} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.header}>
            <View style={styles.headerSide}>
              {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
            </View>
            <View style={styles.fill}>
              <HeaderDate align="center" />
            </View>
            <View style={styles.headerSide} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </KeyboardAvoidingView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: nightTheme.colors.background },
  fill: { flex: 1 },
  header: { ...contentColumn, minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerSide: { width: MIN_TOUCH_SIZE },
  content: { ...contentColumn, flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  footer: { ...contentColumn, gap: spacing.xs, paddingVertical: spacing.md },
});
