import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { useTextLanguages } from './useLibrary';

/** A title in the language that the interface does not lead with. */
export function SecondaryTitle({ title, style, ...textProps }: AppTextProps & { title: Bilingual }): ReactNode {
  const { secondary } = useTextLanguages();
  if (title.en === title.he) return null;
  return (
    <AppText
      variant={secondary === 'he' ? 'source' : 'body'}
      color="textSecondary"
      {...textProps}
      style={[styles[secondary], style]}
    >
      {title[secondary]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  he: { fontSize: 17, lineHeight: 24 },
  en: { fontSize: 14, lineHeight: 20 },
});
