import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScrollRef } from '../hooks/useScrollRef';
import { contentColumn, spacing } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { Header, type HeaderProps } from './Header';

const GLOW_HEIGHT = 320;
const COMPACT_HEADER_OFFSET = 24;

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
        {footer ? <View style={styles.footer}>{footer}</View> : null}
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
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET)}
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
  content: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  footer: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
}));
