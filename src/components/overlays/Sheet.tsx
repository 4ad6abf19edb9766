import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { contentColumn, radius, SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useOverlayFrame } from './overlayFrame';

const SLIDE_DISTANCE = 120;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Centers the title under this picture, in place of the title row with its close button. */
  picture?: ReactNode;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet. Render it through `openOverlay`. */
export function Sheet({ title, picture, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { visibility, dismiss } = useOverlayFrame();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: Math.min(visibility.get() * 2, 1),
    transform: [{ translateY: (1 - visibility.get()) * SLIDE_DISTANCE }],
  }));
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }, sheetStyle]}
      >
        <View style={picture ? styles.centeredHeading : styles.headingRow}>
          {picture}
          <AppText
            role="heading"
            variant="section"
            align={picture ? 'center' : 'start'}
            style={!picture && styles.title}
          >
            {title}
          </AppText>
          {!picture && <IconButton icon="close" variant="muted" label={t('common.close')} onPress={dismiss} />}
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    paddingHorizontal: 0,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: SCREEN_GUTTER },
  centeredHeading: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: SCREEN_GUTTER },
}));
