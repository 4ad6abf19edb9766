import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useStores';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({ title, subtitle, titleColor, leading, trailing }: RowContentProps): ReactNode {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

/** With `onPress` the row is a button, and ends with a chevron unless `trailing` is given. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?(): void }): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  // The subtitle is often the row's current value, and a user can turn hints off, so it is part of the name.
  const label = content.subtitle ? `${content.title}, ${content.subtitle}` : content.title;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <RowContent trailing={<Icon name="chevron-forward" color="textSecondary" />} {...content} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const { haptics } = useServices();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={() => {
        haptics.play('selection');
        onChange(!isOn);
      }}
      style={styles.row}
    >
      <RowContent {...content} trailing={<Toggle isOn={isOn} />} />
    </Touchable>
  );
}

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactNode {
  const icon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'accent' : 'outline'}
    />
  );
  return (
    <Touchable
      role="radio"
      aria-label={content.title}
      aria-checked={isSelected}
      accessibilityHint={content.subtitle}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} trailing={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
