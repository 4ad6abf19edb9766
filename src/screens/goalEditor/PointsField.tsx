import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { MAX_GOAL_POINTS, MIN_GOAL_POINTS } from '../../domain/journal/limits';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { FieldProps } from './fieldProps';

const PRESETS = ['5', '10', '15', '25', '50'];

export function PointsField({ value, error, onChange }: FieldProps<string>): ReactNode {
  const { t } = useTranslation();

  function stepPoints(step: number): void {
    const points = (Number.parseInt(value, 10) || 0) + step;
    onChange(String(Math.min(Math.max(points, MIN_GOAL_POINTS), MAX_GOAL_POINTS)));
  }

  return (
    <Section title={t('goalEditor.points')}>
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="muted"
            label={t('goalEditor.decreasePoints')}
            onPress={() => stepPoints(-1)}
          />
          <AppTextInput
            aria-label={t('goalEditor.points')}
            variant="largeNumber"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            style={styles.input}
          />
          <IconButton icon="add" variant="muted" label={t('goalEditor.increasePoints')} onPress={() => stepPoints(1)} />
        </View>
        <ChipGroup isCentered>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isMuted
              isSelected={value === preset}
              showsCheckmark={false}
              onPress={() => onChange(preset)}
            />
          ))}
        </ChipGroup>
      </Card>
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md, gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, textAlign: 'center' },
});
