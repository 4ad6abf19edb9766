import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { countCodePoints } from '../domain/text';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<AppTextInputProps, 'maxLength'> & {
  label: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing, and the form rejects it. */
  maxCodePoints?: number;
};

export function TextField({ label, error, maxCodePoints, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value.trim());
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="overline" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {maxCodePoints !== undefined && (
          <AppText variant="caption" color={length > maxCodePoints ? 'error' : 'textSecondary'}>
            {`${length}/${maxCodePoints}`}
          </AppText>
        )}
      </View>
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  frame: { borderRadius: radius.row, borderWidth: 1.5, borderColor: colors.outline, backgroundColor: colors.card },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: { minHeight: 54, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
}));
