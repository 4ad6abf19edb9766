import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useOverlayFrame } from '../../components/overlays/overlayFrame';
import type { AchievementDefinition } from '../../content/achievements';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useStores';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { CELEBRATION_MEDAL_SIZE, CelebrationMedal, MedalRays } from './CelebrationMedal';
import { Medal } from './Medal';

/** Dark in both appearances, so that the rays show. */
const SCRIM_COLOR = 'rgba(10, 14, 28, 0.92)';
const MEDAL_OVERHANG = CELEBRATION_MEDAL_SIZE / 2;

interface CelebrationDialogProps {
  featured: AchievementDefinition;
  /** The other achievements that share this celebration. */
  others: AchievementDefinition[];
}

export function CelebrationDialog({ featured, others }: CelebrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const { visibility, dismiss } = useOverlayFrame();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const overline = others.length === 0 ? t('progress.celebration.single') : t('progress.celebration.several');
  const title = t(`progress.achievement.${featured.key}.title`);
  const padding = { paddingTop: insets.top + MEDAL_OVERHANG + spacing.lg, paddingBottom: insets.bottom + spacing.xxl };
  useAnnouncement(`${overline}: ${title}`);
  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <Animated.View style={[styles.scrim, padding, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-modal aria-label={overline} onAccessibilityEscape={dismiss} style={styles.dialog}>
        <MedalRays />
        <View style={styles.card}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText variant="overline" color="pointsText" align="center">
              {overline}
            </AppText>
            <AppText role="heading" variant="screenTitle" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`progress.achievement.${featured.key}.message`)}
            </AppText>
            {others.length > 0 && (
              <View style={styles.others}>
                {others.map(({ key, icon }) => (
                  <ListRow
                    key={key}
                    leading={<Medal icon={icon} size={40} />}
                    title={t(`progress.achievement.${key}.title`)}
                    subtitle={t(`progress.achievement.${key}.label`)}
                  />
                ))}
              </View>
            )}
          </ScrollView>
          <Button label={t('common.continue')} onPress={dismiss} />
        </View>
        <CelebrationMedal icon={featured.icon} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, cardBorderColor }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    overflow: 'hidden',
    backgroundColor: SCRIM_COLOR,
  },
  dialog: { width: '100%', maxWidth: 400, flexShrink: 1 },
  card: {
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingTop: MEDAL_OVERHANG + spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: cardBorderColor,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm },
  others: { marginTop: spacing.sm, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
