import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SnackbarMessage } from '../../hooks/useOverlays';
import { useTimedValue } from '../../hooks/useTimedValue';
import { darkTheme } from '../../theme/colors';
import { contentColumn, durationMs, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface SnackbarProps extends SnackbarMessage {
  /** Keeps clear of the buttons of an open overlay. */
  isAtTop?: boolean;
  onActionPress?(): void;
}

/** It is dark in both appearances, so that it does not glare at night. */
export function Snackbar({ text, action, isAtTop, onActionPress }: SnackbarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const visibility = useTimedValue(1, durationMs.normal, 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (1 - visibility.get()) * spacing.md }],
  }));
  const position = isAtTop ? { top: insets.top + spacing.md } : { bottom: insets.bottom + BOTTOM_OFFSET };
  useAnnouncement(text);
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.anchor, position, !action && styles.passive]}>
        <Animated.View role="alert" style={[styles.snackbar, entranceStyle]}>
          <AppText variant="label" style={styles.text}>
            {text}
          </AppText>
          {action && (
            <Touchable
              aria-label={action.label}
              onPress={() => {
                onActionPress?.();
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="label" color="accent">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  anchor: { ...contentColumn, position: 'absolute' },
  passive: { pointerEvents: 'none' },
  snackbar: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: darkTheme.colors.outline,
    backgroundColor: darkTheme.colors.cardMuted,
    boxShadow: darkTheme.cardShadow,
  },
  // A long action label moves to its own line instead of squeezing the message.
  text: { flexGrow: 1, flexBasis: '60%', paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
