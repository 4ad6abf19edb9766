import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

const KEY_ALPHA_HEX = '1F';
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface ActionKey {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

interface PinPadProps {
  isCompact: boolean;
  areDigitsDisabled: boolean;
  onDigitPress(digit: string): void;
  leftKey: ActionKey;
  confirmKey: ActionKey;
}

/** A telephone keypad. It is laid out left to right in every language. */
export function PinPad({ isCompact, areDigitsDisabled, onDigitPress, leftKey, confirmKey }: PinPadProps): ReactNode {
  const styles = useStyles();
  const keyStyle: ViewProps['style'] = [styles.key, isCompact && styles.compactKey];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={areDigitsDisabled}
        onPress={() => onDigitPress(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText align="center" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  function renderActionKey({ icon, label, isDisabled, onPress }: ActionKey, isPrimary: boolean): ReactNode {
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={onPress}
        style={[keyStyle, isPrimary && styles.primaryKey]}
      >
        <Icon name={icon} size={28} color={isPrimary ? 'onAccent' : 'textPrimary'} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, isCompact && styles.compactPad, { direction: 'ltr' }]}>
      {DIGIT_ROWS.map((digits, index) => (
        <View key={index} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {renderActionKey(leftKey, false)}
        {renderDigitKey('0')}
        {renderActionKey(confirmKey, !confirmKey.isDisabled)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { gap: spacing.lg },
  compactPad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xxl },
  key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  compactKey: { width: 62, height: 62 },
  digitKey: { backgroundColor: colors.textPrimary + KEY_ALPHA_HEX },
  primaryKey: { backgroundColor: colors.pointsFill },
  digit: { fontSize: 30, lineHeight: 36 },
}));
