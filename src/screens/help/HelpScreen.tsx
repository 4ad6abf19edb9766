import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { createHelpBot, type BundledHelpEntry } from '../../content/help';
import { useLocale } from '../../hooks/useLocale';
import { useScrollRef } from '../../hooks/useScrollRef';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { SosButton } from '../sos/SosButton';
import { Answer } from './Answer';
import { BotBubble, QuestionBubble } from './Bubbles';
import { QuestionField } from './QuestionField';
import { ExampleQuestions, TopicChips } from './Suggestions';

interface Exchange {
  question: string;
  entry: BundledHelpEntry | null;
}

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useScrollRef();
  const bot = useMemo(() => createHelpBot(language), [language]);
  // Questions can be very personal, so the chat exists only while this screen is mounted.
  const [exchanges, setExchanges] = useState<Exchange[]>([]);

  function askQuestion(question: string): void {
    Keyboard.dismiss();
    const exchange = { question, entry: bot.findEntry(question) };
    setExchanges((previousExchanges) => [...previousExchanges, exchange]);
  }

  // Scrolling to the end instead would hide the start of an answer that is taller than the screen.
  function scrollToExchange(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: offsetY - spacing.md, animated: !isMotionReduced });
  }

  return (
    <Screen
      title={t('help.title')}
      onBack={navigation.goBack}
      // No list of phrases recognizes every way to say that one is in distress.
      actions={<SosButton />}
      scrollRef={scrollRef}
      footer={<QuestionField onSubmit={askQuestion} />}
    >
      <BotBubble>
        <AppText>{t('help.greeting')}</AppText>
      </BotBubble>
      {exchanges.length === 0 && <ExampleQuestions onAsk={askQuestion} />}
      {exchanges.map(({ question, entry }, index) => (
        <View
          key={index}
          style={styles.exchange}
          onLayout={(event) => index === exchanges.length - 1 && scrollToExchange(event.nativeEvent.layout.y)}
        >
          <QuestionBubble question={question} />
          <Answer entry={entry} />
        </View>
      ))}
      <View style={styles.topics}>
        <TopicChips onAsk={askQuestion} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  topics: { marginTop: 'auto', marginBottom: -spacing.xl, paddingTop: spacing.sm },
});
