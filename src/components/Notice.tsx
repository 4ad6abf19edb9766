import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BORDER_ALPHA_HEX = '24';
const TONES = {
  info: { background: 'accentContainer', content: 'accent' },
  warning: { background: 'pointsContainer', content: 'pointsText' },
  success: { background: 'successContainer', content: 'success' },
  error: { background: 'errorContainer', content: 'error' },
} as const satisfies Record<string, { background: ColorName; content: ColorName }>;

interface NoticeProps extends PropsWithChildren {
  tone?: keyof typeof TONES;
  icon: IconName;
  title?: string;
  message?: string;
}

/** An inline banner. `children` are its buttons. */
export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background], borderColor: colors[content] + BORDER_ALPHA_HEX }]}
    >
      <View style={styles.row}>
        <Icon name={icon} size={22} color={content} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" color={content}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: 13, borderWidth: 1, borderRadius: radius.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
