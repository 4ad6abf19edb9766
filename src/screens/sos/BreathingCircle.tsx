import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { PHASE_SECONDS } from '../../domain/breathing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useStores';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { BreathingHalos } from './BreathingHalos';
import { useBreathingTimer } from './useBreathingTimer';

const CORE_SIZE = 148;
const RING_SIZE = 186;
const HALO_SIZE = 224;
/** Larger text would not fit in the circle. */
const MAX_CORE_FONT_SCALE = 1.15;

export function BreathingCircle(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const timer = useBreathingTimer();
  const { phase, remainingSeconds, isPaused } = timer;
  const label = t(`sos.breathing.${isPaused ? 'paused' : phase}`);
  const hint = t(isPaused ? 'sos.breathing.resumeHint' : 'sos.breathing.pauseHint');

  useAnnouncement(label);
  useEffect(() => {
    if (!isPaused) haptics.play(phase === 'hold' ? 'selection' : 'impact');
  }, [haptics, phase, isPaused]);

  return (
    <View style={styles.frame}>
      <Touchable aria-label={label} accessibilityHint={hint} onPress={timer.togglePause} style={styles.button}>
        {isMotionReduced ? (
          <View testID="breathing-ring" style={styles.ring}>
            <ProgressRing size={RING_SIZE} strokeWidth={8} ratio={1 - remainingSeconds / PHASE_SECONDS[phase]} />
          </View>
        ) : (
          <BreathingHalos timer={timer} />
        )}
        <LinearGradient colors={BRAND_GRADIENT} style={styles.core}>
          <AppText variant="section" maxFontSizeMultiplier={MAX_CORE_FONT_SCALE} style={styles.coreText}>
            {label}
          </AppText>
        </LinearGradient>
      </Touchable>
      {/* Outside the button, whose accessible name would otherwise change every second. */}
      <View aria-hidden testID="breathing-count" style={styles.count}>
        {isPaused ? (
          <Icon name="play" size={30} tint={ON_BRAND_COLOR} />
        ) : (
          <AppText variant="largeNumber" maxFontSizeMultiplier={MAX_CORE_FONT_SCALE} style={styles.coreText}>
            {remainingSeconds}
          </AppText>
        )}
      </View>
      <AppText variant="label" align="center">
        {t('sos.breathing.pattern', PHASE_SECONDS)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {hint}
      </AppText>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: 2 },
  button: { ...centered, width: HALO_SIZE, height: HALO_SIZE, marginBottom: spacing.xs },
  ring: { position: 'absolute' },
  core: { ...centered, width: CORE_SIZE, height: CORE_SIZE, paddingBottom: 38, borderRadius: CORE_SIZE / 2 },
  coreText: { color: ON_BRAND_COLOR },
  count: { ...centered, position: 'absolute', top: HALO_SIZE / 2 - 6, height: 46, pointerEvents: 'none' },
});
