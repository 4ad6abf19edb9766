import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import type { Clock } from '../../src/services/clock';
import {
  BIOMETRICS_MODES,
  SEFARIA_MODES,
  shiftClock,
  simulateBackground,
  type DevControls,
} from '../controls/devControls';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/seedScenario';
import { PanelButton } from './PanelButton';

const HOUR_MS = 3_600_000;
const CLOCK_SHIFTS = { '-1 day': -24 * HOUR_MS, '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+1 week': 168 * HOUR_MS };
const SWITCHES = [
  ['isOffline', 'Offline'],
  ['isNotificationPermissionDenied', 'Deny notifications'],
  ['failsStorageReads', 'Fail reads'],
  ['failsStorageWrites', 'Fail writes'],
  ['failsSecureStorageReads', 'Fail secure reads'],
] as const;

function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

interface DevPanelProps {
  controls: DevControls;
  clock: Clock;
  onRestart(): void;
  onLoadScenario(scenario: ScenarioName): void;
}

export function DevPanel({ controls, clock, onRestart, onLoadScenario }: DevPanelProps): ReactNode {
  const state = useStore(controls);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const handleKey = (event: KeyboardEvent): void => {
      if (event.altKey && event.shiftKey && event.code === 'KeyD') setIsOpen((wasOpen) => !wasOpen);
    };
    window.addEventListener('keydown', handleKey, true);
    return () => window.removeEventListener('keydown', handleKey, true);
  }, []);

  if (!isOpen) {
    return (
      Platform.OS !== 'web' && (
        <Pressable aria-hidden delayLongPress={1000} onLongPress={() => setIsOpen(true)} style={styles.trigger} />
      )
    );
  }
  return (
    <ScrollView testID="dev-panel" style={styles.panel} contentContainerStyle={styles.content}>
      <Group title="App">
        <PanelButton label="Close panel" onPress={() => setIsOpen(false)} />
        <PanelButton label="Restart" onPress={onRestart} />
        <PanelButton label="Background for 61 s" onPress={() => simulateBackground(controls, 61_000)} />
      </Group>
      <Group title={`Clock: ${clock.now().toLocaleString()}`}>
        {Object.entries(CLOCK_SHIFTS).map(([label, durationMs]) => (
          <PanelButton key={label} label={label} onPress={() => shiftClock(controls, durationMs)} />
        ))}
        <PanelButton label="Reset clock" onPress={() => controls.setState({ clockOffsetMs: 0 })} />
      </Group>
      <Group title="Faults">
        {SWITCHES.map(([key, label]) => (
          <PanelButton
            key={key}
            label={label}
            isOn={state[key]}
            onPress={() => controls.setState({ [key]: !state[key] })}
          />
        ))}
      </Group>
      <Group title="Services">
        {SEFARIA_MODES.map((sefariaMode) => (
          <PanelButton
            key={sefariaMode}
            label={`Sefaria: ${sefariaMode}`}
            isOn={state.sefariaMode === sefariaMode}
            onPress={() => controls.setState({ sefariaMode })}
          />
        ))}
        {BIOMETRICS_MODES.map((biometricsMode) => (
          <PanelButton
            key={biometricsMode}
            label={`Biometrics: ${biometricsMode}`}
            isOn={state.biometricsMode === biometricsMode}
            onPress={() => controls.setState({ biometricsMode })}
          />
        ))}
      </Group>
      <Group title="Replace all data with a scenario">
        {SCENARIO_NAMES.map((scenario) => (
          <PanelButton key={scenario} label={scenario} onPress={() => onLoadScenario(scenario)} />
        ))}
      </Group>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trigger: { position: 'absolute', top: 0, alignSelf: 'center', width: 120, height: 90 },
  panel: { position: 'absolute', bottom: 0, width: '100%', maxHeight: '70%', backgroundColor: '#1C212B' },
  content: { gap: 16, padding: 16, paddingBottom: 40 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%', color: '#C5CCDA', fontSize: 13 },
});
