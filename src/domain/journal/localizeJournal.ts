import { BUILT_IN_CATEGORIES } from '../../content/builtInCategories';
import { LIBRARY_GOALS } from '../../content/goalLibrary';
import type { Language, LocalizedText } from '../language';
import type { Journal } from './schema';

const CATEGORY_NAMES = new Map<string | null, LocalizedText>(
  Object.entries(BUILT_IN_CATEGORIES).map(([key, category]) => [key, category.name]),
);
const GOAL_TITLES = new Map<string | null, LocalizedText>(LIBRARY_GOALS.map((goal) => [goal.libraryKey, goal.title]));

/** Sets the language, and translates the built-in categories and library goals that the user has not renamed. */
export function localizeJournal(journal: Journal, language: Language): Journal {
  return {
    ...journal,
    settings: { ...journal.settings, language },
    categories: journal.categories.map((category) => {
      const names = category.isLocalized && CATEGORY_NAMES.get(category.builtInKey);
      return names ? { ...category, name: names[language] } : category;
    }),
    goals: journal.goals.map((goal) => {
      const titles = goal.isLocalized && GOAL_TITLES.get(goal.libraryKey);
      return titles ? { ...goal, title: titles[language] } : goal;
    }),
  };
}
