import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { DevControls } from './devControls';

const STORAGE_KEY = 'dev:controls';

/** Keeps the controls across a reload, so that a shifted clock still matches the stored journal. */
export async function persistDevControls(
  controls: DevControls,
  storage: KeyValueStorage,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  if (shouldReset) await storage.removeItems([STORAGE_KEY]);
  controls.setState(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  controls.subscribe((state) => void storage.setItem(STORAGE_KEY, JSON.stringify(state)));
}
