import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { GoalFormErrors } from '../../domain/goals/goalForm';
import type { ScrollRef } from '../../hooks/useScrollRef';

type FieldName = keyof GoalFormErrors;

interface ErrorScroll {
  /** Returns the `onLayout` handler of a field that is a direct child of the scroll view. */
  trackField(name: FieldName): (event: LayoutChangeEvent) => void;
  scrollToFirstError(errors: GoalFormErrors): void;
}

/** The save button is always on screen, while the field that it rejects may not be. */
export function useErrorScroll(scrollRef: ScrollRef): ErrorScroll {
  const offsets = useRef<Record<FieldName, number>>({ title: 0, category: 0, points: 0, weekdays: 0 });
  return {
    trackField: (name) => (event) => {
      offsets.current[name] = event.nativeEvent.layout.y;
    },
    scrollToFirstError: (errors) => {
      const errorOffsets = Object.entries(offsets.current).flatMap(([name, offset]) =>
        name in errors ? [offset] : [],
      );
      scrollRef.current?.scrollTo({ y: Math.min(...errorOffsets) });
    },
  };
}
