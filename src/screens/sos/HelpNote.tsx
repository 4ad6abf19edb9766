import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function HelpNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().note}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('sos.helpNote')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margins move the divider to the edge at which the content scrolls out of view.
  note: {
    marginTop: -spacing.md,
    marginHorizontal: -SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
