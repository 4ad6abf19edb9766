import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, ChipGroup } from '../../components/Chip';
import { Markdown } from '../../components/Markdown';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FEELINGS, type Feeling } from '../../content/feelingLibrary';
import { SOS_QUOTES } from '../../content/quoteLibrary';
import { useLocale } from '../../hooks/useLocale';
import { useScrollRef } from '../../hooks/useScrollRef';
import type { ScreenProps } from '../../navigation/routes';
import { QuoteText } from '../inspiration/QuoteText';
import { BreathingCircle } from './BreathingCircle';
import { CyclingCard } from './CyclingCard';
import { HelpNote } from './HelpNote';

/** All of its state is component state, so that nothing about a visit is recorded. */
export function SosScreen({ navigation }: ScreenProps<'Sos'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const scrollRef = useScrollRef();
  const isMotionReduced = useReducedMotion();
  const [selectedFeeling, setSelectedFeeling] = useState<Feeling>();

  return (
    <Screen title={t('sos.title')} onBack={navigation.goBack} scrollRef={scrollRef} footer={<HelpNote />}>
      <BreathingCircle />
      <CyclingCard
        items={SOS_QUOTES}
        nextLabel={t('sos.nextQuote')}
        renderItem={(quote) => <QuoteText quote={quote} />}
        getAnnouncement={(quote) => quote.translations[language] ?? quote.original}
      />
      <Section variant="section" title={t('sos.feelingsTitle')}>
        <ChipGroup label={t('sos.feelingsTitle')}>
          {FEELINGS.map((feeling) => (
            <Chip
              key={feeling.key}
              label={feeling.label[language]}
              isSelected={feeling === selectedFeeling}
              showsCheckmark={false}
              onPress={() => setSelectedFeeling(feeling)}
            />
          ))}
        </ChipGroup>
      </Section>
      {selectedFeeling && (
        <View key={selectedFeeling.key} onLayout={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}>
          <CyclingCard
            items={selectedFeeling.encouragements.map((encouragement) => encouragement[language])}
            nextLabel={t('sos.nextEncouragement')}
            renderItem={(encouragement) => <Markdown source={encouragement} />}
            getAnnouncement={(encouragement) => encouragement.replaceAll('**', '')}
          />
        </View>
      )}
    </Screen>
  );
}
