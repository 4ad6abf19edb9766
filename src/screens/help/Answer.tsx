import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Markdown } from '../../components/Markdown';
import { getAnswerText, type BundledHelpEntry, type HelpDestination } from '../../content/help';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { durationMs } from '../../theme/metrics';
import { BotBubble } from './Bubbles';
import { DESTINATIONS } from './destinations';

function DestinationButton({ destination }: { destination: HelpDestination }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { titleKey, openScreen } = DESTINATIONS[destination];
  return (
    <Button
      isCompact
      variant={destination === 'sos' ? 'primary' : 'secondary'}
      label={t('help.open', { screen: t(titleKey) })}
      endIcon="arrow-forward"
      style={styles.button}
      onPress={() => openScreen(navigation, today)}
    />
  );
}

/** The answer of `entry`, or the fallback without one. Memoized, so that a new question parses no earlier Markdown. */
export const Answer = memo(function Answer({ entry }: { entry: BundledHelpEntry | null }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const text = entry ? getAnswerText(entry.id, language) : t('help.fallback');
  useAnnouncement(text.replaceAll('**', ''));
  return (
    <Animated.View entering={FadeIn.duration(durationMs.normal)}>
      <BotBubble>
        {entry ? <Markdown source={text} /> : <AppText>{text}</AppText>}
        {entry && 'destination' in entry && <DestinationButton destination={entry.destination} />}
      </BotBubble>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
