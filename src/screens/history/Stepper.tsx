import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/metrics';

interface StepperProps extends PropsWithChildren {
  unit: 'day' | 'month';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

/** Previous and next buttons on either side of `children`. */
export function Stepper({ unit, hasPrevious, hasNext, onStep, children }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="muted"
        label={t(`diary.${unit}.previous`)}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="chevron-forward"
        variant="muted"
        label={t(`diary.${unit}.next`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: { flex: 1 },
});
