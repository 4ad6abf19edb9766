import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { contentColumn, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { getFontStyle, MAX_FONT_SCALE, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { HeaderDate } from './HeaderDate';
import { IconButton } from './IconButton';

const TITLE_VARIANTS: Record<'large' | 'compact', readonly TextVariant[]> = {
  large: ['screenTitle', 'title', 'section'],
  compact: ['section', 'cardTitle'],
};

/** The title steps down in size while it wraps, which depends on the language, text size and buttons. */
function FittedTitle({ isCompact, children }: PropsWithChildren<{ isCompact: boolean }>): ReactNode {
  const [variantIndexes, setVariantIndexes] = useState({ large: 0, compact: 0 });
  const size = isCompact ? 'compact' : 'large';
  const [variant = 'section', smallerVariant] = TITLE_VARIANTS[size].slice(variantIndexes[size]);

  function shrinkWrappedTitle({ nativeEvent }: LayoutChangeEvent): void {
    // Hebrew has the tallest lines.
    const maxLineHeight = Math.ceil(getFontStyle(variant, 'hebrew').lineHeight * MAX_FONT_SCALE) + 1;
    if (!smallerVariant || nativeEvent.layout.height <= maxLineHeight) return;
    setVariantIndexes({ ...variantIndexes, [size]: variantIndexes[size] + 1 });
  }

  return (
    <AppText role="heading" variant={variant} numberOfLines={2} onLayout={shrinkWrappedTitle}>
      {children}
    </AppText>
  );
}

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
  return (
    <View style={[styles.frame, isScrolled && styles.scrolled]}>
      <View style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <View style={styles.text}>
          <HeaderDate />
          <FittedTitle key={title} isCompact={isScrolled || onBack !== undefined}>
            {(isScrolled && compactTitle) || title}
          </FittedTitle>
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
