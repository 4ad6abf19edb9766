import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { contentColumn, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { HeaderDate } from './HeaderDate';
import { IconButton } from './IconButton';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;

export interface HeaderProps {
  title: string;
  /** Replaces the title once the screen has scrolled. */
  compactTitle?: ReactNode;
  onBack?(): void;
  actions?: ReactNode;
  isScrolled?: boolean;
}

export function Header({ title, compactTitle, onBack, actions, isScrolled = false }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isCompact = isScrolled || onBack !== undefined || width < MIN_WIDTH_FOR_LARGE_TITLE;
  return (
    <View style={[styles.frame, isScrolled && styles.scrolled]}>
      <View style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <View style={styles.text}>
          <HeaderDate />
          <AppText role="heading" variant={isCompact ? 'section' : 'screenTitle'} numberOfLines={2}>
            {(isScrolled && compactTitle) || title}
          </AppText>
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  scrolled: { borderBottomColor: colors.divider },
  header: {
    ...contentColumn,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
