export const MAX_GOAL_COUNT = 300;
export const MAX_CATEGORY_COUNT = 50;
export const MIN_GOAL_POINTS = 1;
export const MAX_GOAL_POINTS = 100;

// Lengths count code points.
export const MAX_GOAL_TITLE_LENGTH = 80;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_FOCUS_NOTE_LENGTH = 200;
export const MAX_DAY_NOTE_LENGTH = 2000;
