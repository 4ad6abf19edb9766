import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '../hooks/useJournal';
import { createLocale, LocaleContext } from '../hooks/useLocale';
import { getI18n } from '../locales/i18n';

/** Applies the language setting. The `direction` style mirrors the layout at once, which I18nManager cannot. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const language = useSetting('language');
  const locale = useMemo(() => createLocale(language), [language]);
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <LocaleContext value={locale}>
        <View testID="locale-root" style={{ flex: 1, direction: locale.direction }}>
          {children}
        </View>
      </LocaleContext>
    </I18nextProvider>
  );
}
