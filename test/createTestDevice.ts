import { applyDevControls } from '../dev/controls/applyDevControls';
import { createDevControls, simulateBackground } from '../dev/controls/devControls';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { nodeCrypto } from '../dev/fakes/nodeCrypto';
import { seedScenario } from '../dev/scenarios/seedScenario';
import { createStores } from '../src/stores/createStores';

/** Monday, 3 Shevat 5787, in the process time zone. */
const DEFAULT_NOW = '2027-01-11T19:30:00';
export const TODAY = '2027-01-11';

/** A phone with fake services. Its storage outlives each launch, so a second `launch` is a restart. */
export function createTestDevice({ now = DEFAULT_NOW, languageTags = ['en-US'], timeZone = 'America/New_York' } = {}) {
  const controls = createDevControls();
  const fakes = createFakeServices(nodeCrypto);
  fakes.deviceLocale.getLanguageTags = () => languageTags;
  fakes.clock.getTimeZone = () => timeZone;
  const services = applyDevControls(fakes, controls);
  let stopPreviousLaunch = () => {};

  /** `time` without an offset is local. */
  function setTime(time: string) {
    controls.setState({ clockOffsetMs: new Date(time).getTime() - Date.now() });
  }

  /** Starts the stores without the UI, and resolves when the journal has loaded or failed to. */
  async function launch() {
    stopPreviousLaunch();
    const stores = createStores(services);
    const loaded = new Promise((resolve) => stores.journal.subscribe(resolve));
    stopPreviousLaunch = stores.start();
    await loaded;
    return stores;
  }

  setTime(now);
  return {
    services,
    fakes,
    controls,
    setTime,
    launch,
    stop: () => stopPreviousLaunch(),
    seed: (scenario, language?) => seedScenario(services, scenario, language),
    simulateBackground: (durationMs: number) => simulateBackground(controls, durationMs),
  };
}

/** Launches the stores on a new device that holds `scenario`. */
export async function launchStores({ scenario = 'no-goals', language = undefined, ...deviceOptions } = {}) {
  const device = createTestDevice(deviceOptions);
  await device.seed(scenario, language);
  const stores = await device.launch();
  return { device, stores, getJournal: () => stores.journal.getState().journal };
}

/** Saves a new goal in the first category, and returns it. */
export function saveGoal(stores, fields = {}) {
  const category = { id: stores.journal.getState().journal.categories[0].id };
  stores.goals.saveGoal({ title: 'Learn one mishnah', category, points: 10, weekdays: [], active: true, ...fields });
  return stores.journal.getState().journal.goals.at(-1);
}
