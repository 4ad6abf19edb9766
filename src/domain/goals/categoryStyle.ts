export const CATEGORY_COLORS = ['orange', 'blue', 'teal', 'pink', 'purple', 'gold', 'green', 'slate'] as const;

/** Ionicons names. Stored journals refer to them, so none may be removed. */
export const CATEGORY_ICONS = [
  'star',
  'partly-sunny',
  'book',
  'chatbubble-ellipses',
  'heart',
  'leaf',
  'flower',
  'people',
  'flame',
  'shield-checkmark',
  'hourglass',
  'refresh-circle',
  'home',
  'moon',
  'musical-notes',
  'restaurant',
  'walk',
  'briefcase',
] as const;

export type CategoryColor = (typeof CATEGORY_COLORS)[number];
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];
