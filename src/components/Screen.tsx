import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScrollRef } from '../hooks/useScrollRef';
import { contentColumn, spacing } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { Header, type HeaderProps } from './Header';

const GLOW_HEIGHT = 320;
const CONTENT_TOP_PADDING = spacing.xs;

/** Returns whether the content has scrolled far enough for the header to cover a part of it. */
export function isUnderHeader({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): boolean {
  return nativeEvent.contentOffset.y > CONTENT_TOP_PADDING;
}

interface ScreenFrameProps extends HeaderProps, PropsWithChildren {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen whose child does its own scrolling, such as a virtualized list. */
export function ScreenFrame({ footer, children, ...headerProps }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { screenGlow } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      <LinearGradient colors={screenGlow} style={styles.glow} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...headerProps} />
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={styles.footerFrame}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends Omit<ScreenFrameProps, 'isScrolled'> {
  scrollRef?: ScrollRef;
}

/** A screen that scrolls its children in one column. */
export function Screen({ scrollRef, children, ...frameProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(isUnderHeader(event))}
      >
        {children}
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, start: 0, end: 0, height: GLOW_HEIGHT },
  fill: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: CONTENT_TOP_PADDING,
    paddingBottom: spacing.xxl,
  },
  footerFrame: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
}));
