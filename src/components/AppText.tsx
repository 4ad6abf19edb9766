import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { chooseTextScript } from '../domain/text';
import { useLocale } from '../hooks/useLocale';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { getFontStyle, MAX_FONT_SCALE, type TextVariant } from '../theme/typography';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Relative to the layout direction, whatever the direction of the text. */
  align?: 'start' | 'center' | 'end';
};

/** Font and writing direction follow the script of a string child, so a Hebrew title is right in any interface. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = 'start',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const script = chooseTextScript(typeof textProps.children === 'string' ? textProps.children : '', locale.script);
  const writingDirection = script === 'hebrew' ? 'rtl' : 'ltr';
  const fontStyle = getFontStyle(variant, script);
  // Android scales lineHeight without limit, so text that limits its own scale uses the font's line height.
  const lineHeight = textProps.maxFontSizeMultiplier === undefined ? fontStyle.lineHeight : undefined;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[{ ...fontStyle, lineHeight, color: colors[color], textAlign: align, writingDirection }, style]}
    />
  );
}

/** A run of text inside AppText. It inherits every style that it does not set. */
export function TextSpan(props: TextProps): ReactNode {
  return <Text {...props} />;
}
