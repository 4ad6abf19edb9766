import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { isUnderHeader, ScreenFrame } from '../../components/Screen';
import type { BuiltInCategoryKey } from '../../content/builtInCategories';
import { GOAL_PACKAGES, type GoalPackage } from '../../content/goalLibrary';
import type { ScreenProps } from '../../navigation/routes';
import { contentColumn, spacing } from '../../theme/metrics';
import { PackageCard } from './PackageCard';
import { TopicFilter } from './TopicFilter';

function renderPackage({ item }: { item: GoalPackage }): ReactElement {
  return <PackageCard goalPackage={item} />;
}

export function GoalLibraryScreen({ navigation }: ScreenProps<'GoalLibrary'>): ReactNode {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<BuiltInCategoryKey>();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScreenFrame title={t('goalLibrary.title')} onBack={navigation.goBack} isScrolled={isScrolled}>
      <FlatList
        data={GOAL_PACKAGES.filter((goalPackage) => !topic || goalPackage.topic === topic)}
        renderItem={renderPackage}
        initialNumToRender={3}
        ListHeaderComponent={<TopicFilter selectedTopic={topic} onSelect={setTopic} />}
        contentContainerStyle={styles.content}
        onScroll={(event) => setIsScrolled(isUnderHeader(event))}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
