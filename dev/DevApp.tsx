import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import type { Language } from '../src/domain/language';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { BrowserDirection } from './browser/BrowserDirection';
import { createBrowserServices } from './browser/createBrowserServices';
import { reportFontScale } from './browser/reportFontScale';
import { consumeUrlParameters } from './browser/urlParameters';
import { applyDevControls } from './controls/applyDevControls';
import { createDevControls } from './controls/devControls';
import { persistDevControls } from './controls/persistDevControls';
import { DevPanel } from './panel/DevPanel';
import { seedScenario, seedLanguage, type ScenarioName } from './scenarios/seedScenario';

const isBrowser = Platform.OS === 'web';
const controls = createDevControls();
const baseServices = isBrowser ? createBrowserServices() : createDeviceServices();
const services = applyDevControls(baseServices, controls);
if (isBrowser) reportFontScale();

async function prepareStorage(): Promise<void> {
  const { scenario, language } = isBrowser ? consumeUrlParameters() : {};
  await persistDevControls(controls, baseServices.storage, { shouldReset: scenario !== undefined });
  if (scenario) await seedScenario(services, scenario, language);
  else if (language) await seedLanguage(services, language);
}

export function DevApp(): ReactNode {
  // A new key mounts a new App, which is a restart.
  const [launchKey, setLaunchKey] = useState<number | null>(null);
  const restartApp = (): void => setLaunchKey(Date.now());

  useEffect(() => {
    void prepareStorage().then(() => setLaunchKey(0));
  }, []);

  async function loadScenario(scenario: ScenarioName, language?: Language): Promise<void> {
    setLaunchKey(null);
    await seedScenario(services, scenario, language);
    restartApp();
  }

  return (
    <View style={styles.root}>
      {launchKey !== null && (
        <App key={launchKey} services={services} Wrapper={isBrowser ? BrowserDirection : undefined} />
      )}
      <DevPanel controls={controls} clock={services.clock} onRestart={restartApp} onLoadScenario={loadScenario} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
