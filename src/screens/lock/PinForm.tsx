import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/lock/lockRecord';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { PinDots } from './PinDots';
import { PinPad, type ActionKey } from './PinPad';

const MIN_HEIGHT_FOR_LOGO = 660;
const MIN_HEIGHT_FOR_LARGE_PAD = 800;

export interface PinFormProps {
  title: string;
  hint?: string;
  /** Takes the place of the dots, and disables the digits. */
  countdown?: string;
  /** Takes the place of the backspace key while no digit is typed. */
  alternativeKey?: ActionKey | null;
  /** Resolves to an error message, or to undefined. A rejection is shown as a storage error. */
  onSubmit(pin: string): Promise<string | undefined>;
}

export function PinForm({ title, hint, countdown, alternativeKey, onSubmit }: PinFormProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_HEIGHT_FOR_LARGE_PAD;
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  useAnnouncement(title);
  useAnnouncement(error);

  function editPin(edit: (currentPin: string) => string): void {
    if (isSubmitting) return;
    haptics.play('selection');
    setError(undefined);
    setPin((currentPin) => edit(currentPin).slice(0, MAX_PIN_LENGTH));
  }

  async function submitPin(): Promise<void> {
    if (isSubmitting) return;
    setIsSubmitting(true);
    const nextError = await onSubmit(pin).catch(() => t('lock.storageError'));
    if (nextError) haptics.play('error');
    setError(nextError);
    setPin('');
    setIsSubmitting(false);
  }

  const backspaceKey: ActionKey = {
    icon: 'backspace-outline',
    label: t('lock.deleteDigit'),
    isDisabled: pin === '',
    onPress: () => editPin((currentPin) => currentPin.slice(0, -1)),
  };
  const confirmKey: ActionKey = {
    icon: 'checkmark',
    label: t('lock.confirm'),
    isDisabled: pin.length < MIN_PIN_LENGTH,
    onPress: () => void submitPin(),
  };

  return (
    <View style={[styles.form, isCompact && styles.compactForm]}>
      {height >= MIN_HEIGHT_FOR_LOGO && <Logo size={isCompact ? 48 : 64} />}
      <AppText role="heading" variant={isCompact ? 'section' : 'title'} align="center">
        {title}
      </AppText>
      <View style={styles.status}>
        {countdown ? (
          <AppText role="timer" variant="number" color="pointsText" align="center">
            {countdown}
          </AppText>
        ) : (
          <>
            <PinDots digitCount={pin.length} hasError={error !== undefined} />
            <AppText variant="caption" color={error ? 'error' : 'textSecondary'} align="center">
              {error ?? hint}
            </AppText>
          </>
        )}
      </View>
      <PinPad
        isCompact={isCompact}
        areDigitsDisabled={countdown !== undefined}
        onDigitPress={(digit) => editPin((currentPin) => currentPin + digit)}
        leftKey={pin === '' && alternativeKey ? alternativeKey : backspaceKey}
        confirmKey={confirmKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'center', gap: spacing.lg },
  compactForm: { gap: spacing.sm },
  // Fits two lines of message, so the keys do not move when an error appears.
  status: { minHeight: 66, alignItems: 'center', gap: spacing.sm },
});
