import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface PanelButtonProps {
  label: string;
  isOn?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isOn, onPress }: PanelButtonProps): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.button, isOn && styles.on]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: 8, backgroundColor: '#394150' },
  on: { backgroundColor: '#1F6F43' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
