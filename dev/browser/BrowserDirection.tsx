import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../src/hooks/useLocale';

/** react-native-web resolves `start` and `end` from the `dir` attribute, not from the `direction` style. */
export function BrowserDirection({ children }: PropsWithChildren): ReactNode {
  const { direction, language } = useLocale();
  const browserProps = { dir: direction, lang: language };
  return (
    <View {...browserProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
