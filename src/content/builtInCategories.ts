import type { CategoryColor, CategoryIcon } from '../domain/goals/categoryStyle';
import type { LocalizedText } from '../domain/language';

export interface BuiltInCategory {
  name: LocalizedText;
  icon: CategoryIcon;
  color: CategoryColor;
}

export const BUILT_IN_CATEGORIES = {
  prayer: {
    name: { he: 'תפילה', en: 'Prayer', es: 'Tefilá', ru: 'Молитва', fr: 'Prière' },
    icon: 'partly-sunny',
    color: 'orange',
  },
  torah: {
    name: { he: 'לימוד תורה', en: 'Torah study', es: 'Estudio de Torá', ru: 'Изучение Торы', fr: 'Étude de la Torah' },
    icon: 'book',
    color: 'blue',
  },
  speech: {
    name: { he: 'דיבור', en: 'Speech', es: 'La palabra', ru: 'Речь', fr: 'Parole' },
    icon: 'chatbubble-ellipses',
    color: 'teal',
  },
  kindness: {
    name: { he: 'חסד', en: 'Kindness', es: 'Bondad', ru: 'Добрые дела', fr: 'Bonté' },
    icon: 'heart',
    color: 'pink',
  },
  character: {
    name: { he: 'מידות', en: 'Character', es: 'Carácter', ru: 'Характер', fr: 'Caractère' },
    icon: 'leaf',
    color: 'green',
  },
  gratitude: {
    name: { he: 'הכרת הטוב', en: 'Gratitude', es: 'Gratitud', ru: 'Благодарность', fr: 'Gratitude' },
    icon: 'flower',
    color: 'gold',
  },
  family: {
    name: { he: 'משפחה', en: 'Family', es: 'Familia', ru: 'Семья', fr: 'Famille' },
    icon: 'people',
    color: 'purple',
  },
  shabbat: {
    name: { he: 'שבת', en: 'Shabbat', es: 'Shabat', ru: 'Шаббат', fr: 'Chabbat' },
    icon: 'flame',
    color: 'gold',
  },
  trust: {
    name: { he: 'אמונה וביטחון', en: 'Trust', es: 'Confianza', ru: 'Упование', fr: 'Confiance' },
    icon: 'shield-checkmark',
    color: 'blue',
  },
  restraint: {
    name: { he: 'שליטה עצמית', en: 'Self-restraint', es: 'Autocontrol', ru: 'Сдержанность', fr: 'Maîtrise de soi' },
    icon: 'hourglass',
    color: 'slate',
  },
  elul: {
    name: {
      he: 'אלול ותשובה',
      en: 'Elul and teshuvah',
      es: 'Elul y teshuvá',
      ru: 'Элуль и тшува',
      fr: 'Eloul et techouva',
    },
    icon: 'refresh-circle',
    color: 'purple',
  },
} as const satisfies Record<string, BuiltInCategory>;

export type BuiltInCategoryKey = keyof typeof BUILT_IN_CATEGORIES;
