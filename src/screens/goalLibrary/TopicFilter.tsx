import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { useChoose } from '../../components/overlays/useChoose';
import { BUILT_IN_CATEGORIES, type BuiltInCategoryKey } from '../../content/builtInCategories';
import { PACKAGE_TOPICS } from '../../content/goalLibrary';
import { useLocale } from '../../hooks/useLocale';

const TOPIC_CHIP_COUNT = 2;

interface TopicFilterProps {
  /** Undefined selects every topic. */
  selectedTopic: BuiltInCategoryKey | undefined;
  onSelect(topic: BuiltInCategoryKey | undefined): void;
}

function listChipTopics(selectedTopic: BuiltInCategoryKey | undefined): BuiltInCategoryKey[] {
  const firstTopics = PACKAGE_TOPICS.slice(0, TOPIC_CHIP_COUNT);
  return !selectedTopic || firstTopics.includes(selectedTopic) ? firstTopics : [selectedTopic];
}

/** A few chips and a sheet of every topic. A horizontal list would follow the device's direction, not the app's. */
export function TopicFilter({ selectedTopic, onSelect }: TopicFilterProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const choose = useChoose();

  async function chooseTopic(): Promise<void> {
    const options = PACKAGE_TOPICS.map((topic) => {
      const { name, icon, color } = BUILT_IN_CATEGORIES[topic];
      return { value: topic, label: name[language], leading: <IconTile icon={icon} color={color} /> };
    });
    const chosenTopic = await choose({ title: t('goalLibrary.topics'), options, selectedValue: selectedTopic });
    if (chosenTopic) onSelect(chosenTopic);
  }

  return (
    <ChipGroup label={t('goalLibrary.topics')}>
      <Chip
        label={t('goalLibrary.allTopics')}
        isSelected={!selectedTopic}
        showsCheckmark={false}
        onPress={() => onSelect(undefined)}
      />
      {listChipTopics(selectedTopic).map((topic) => (
        <Chip
          key={topic}
          label={BUILT_IN_CATEGORIES[topic].name[language]}
          isSelected={topic === selectedTopic}
          showsCheckmark={false}
          onPress={() => onSelect(topic)}
        />
      ))}
      <Chip icon="chevron-down" label={t('goalLibrary.moreTopics')} onPress={chooseTopic} />
    </ChipGroup>
  );
}
