import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

const EXAMPLES = [
  { entryId: 'overview', icon: 'partly-sunny', color: 'blue' },
  { entryId: 'restDayStreak', icon: 'flame', color: 'orange' },
  { entryId: 'privacy', icon: 'shield-checkmark', color: 'green' },
] as const;
const TOPIC_ENTRY_IDS = ['backup', 'lock', 'points', 'reminders'] as const;

interface SuggestionProps {
  onAsk(question: string): void;
}

export function ExampleQuestions({ onAsk }: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('help.examplesHeading')}>
      <ListCard>
        {EXAMPLES.map(({ entryId, icon, color }) => {
          const question = t(`help.examples.${entryId}`);
          return (
            <ListRow
              key={entryId}
              title={question}
              leading={<IconTile icon={icon} color={color} />}
              onPress={() => onAsk(question)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function TopicChips({ onAsk }: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  const topics = TOPIC_ENTRY_IDS.map((entryId) => t(`help.topics.${entryId}`));
  return (
    <ChipGroup>
      {topics.map((topic) => (
        <Chip key={topic} label={topic} onPress={() => onAsk(topic)} />
      ))}
    </ChipGroup>
  );
}
