import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders the view to a PNG and resolves to its URI. The view must set `collapsable={false}`. */
  capturePng(viewRef: RefObject<ComponentRef<typeof View> | null>): Promise<string>;
}
