import type { ComponentProps, ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';
import { chooseTextScript } from '../domain/text';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../theme/ThemeContext';
import { getFontStyle, MAX_FONT_SCALE, type TextVariant } from '../theme/typography';

export type AppTextInputProps = ComponentProps<typeof TextInput> & { value: string; variant?: TextVariant };

/** An input without a frame. Font and alignment follow the script of what is typed. */
export function AppTextInput({ variant = 'body', style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const locale = useLocale();
  const script = chooseTextScript(inputProps.value, locale.script);
  const { fontFamily, fontSize } = getFontStyle(variant, script);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoComplete="off"
      {...inputProps}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.textPrimary,
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
          textAlign: script === 'hebrew' ? 'right' : 'left',
          writingDirection: script === 'hebrew' ? 'rtl' : 'ltr',
        },
        // iOS mirrors `left` and `right` in a right-to-left layout, and Android does not.
        Platform.OS === 'ios' && { direction: 'ltr' },
        style,
      ]}
    />
  );
}
