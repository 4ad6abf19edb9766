import type { ComponentRef, PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { getWeekday, type DateKey } from '../../domain/calendar/dates';
import { useLocale } from '../../hooks/useLocale';
import { nightTheme, type Theme } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeContext';
import { SunriseBackground } from '../inspiration/SunriseBackground';

const FRAME_ALPHA_HEX = '59';
const PICTURE_THEME: Theme = { ...nightTheme, colors: { ...nightTheme.colors, accent: nightTheme.colors.pointsFill } };

interface SharePictureProps extends PropsWithChildren {
  ref: Ref<ComponentRef<typeof View>>;
  date: DateKey;
}

/**
 * The view that is both previewed and captured. It is the same in light and dark appearance, and has square corners
 * because receiving apps fill transparent ones with black or white.
 */
export function SharePicture({ ref, date, children }: SharePictureProps): ReactNode {
  const { t } = useTranslation();
  const { formatHebrewDate, formatWeekday } = useLocale();
  return (
    <ThemeContext value={PICTURE_THEME}>
      <View ref={ref} collapsable={false} testID="share-picture" style={styles.picture}>
        <SunriseBackground />
        <View style={styles.frame}>
          <View>
            <AppText variant="overline" color="textSecondary" align="center">
              {formatWeekday(getWeekday(date), 'long')}
            </AppText>
            <AppText variant="cardTitle" color="pointsText" align="center">
              {formatHebrewDate(date)}
            </AppText>
          </View>
          {children}
          <View style={styles.mark}>
            <Logo size={24} />
            <AppText variant="cardTitle" style={styles.appName}>
              {t('common.appName')}
            </AppText>
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    padding: 10,
    backgroundColor: nightTheme.colors.background,
  },
  frame: {
    minHeight: 416,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: nightTheme.colors.pointsFill + FRAME_ALPHA_HEX,
  },
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  appName: { fontSize: 15 },
});
