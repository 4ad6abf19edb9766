import type { Language } from '../../src/domain/language';
import { localizeJournal } from '../../src/domain/journal/localizeJournal';
import type { Journal } from '../../src/domain/journal/schema';
import type { Services } from '../../src/services/services';
import { createStores } from '../../src/stores/createStores';
import { generateJournal, type HistoryOptions } from './generateJournal';
import { createLongHistory, createSampleHistory, TEN_YEARS } from './histories';

export const SCENARIO_NAMES = ['first-run', 'no-goals', 'sample', 'ten-years'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

function completeOnboarding(journal: Journal): Journal {
  return { ...journal, settings: { ...journal.settings, disclaimerAccepted: true, onboardingDone: true } };
}

function selectHistory(scenario: ScenarioName | HistoryOptions): HistoryOptions | null {
  if (typeof scenario !== 'string') return scenario;
  if (scenario === 'sample') return createSampleHistory();
  return scenario === 'ten-years' ? createLongHistory(TEN_YEARS) : null;
}

/** Replaces all stored data with a named scenario or a custom history. Without `language`, the device's is used. */
export async function seedScenario(
  services: Services,
  scenario: ScenarioName | HistoryOptions,
  language?: Language,
): Promise<void> {
  const stores = createStores(services);
  await stores.eraseAllData();
  const deviceJournal = stores.journal.createInitialJournal();
  const firstRunJournal = localizeJournal(deviceJournal, language ?? deviceJournal.settings.language);
  const emptyJournal = scenario === 'first-run' ? firstRunJournal : completeOnboarding(firstRunJournal);
  const history = selectHistory(scenario);
  const context = { now: services.clock.now(), createId: () => services.crypto.createUuid() };
  await stores.journal.replace(history ? generateJournal(emptyJournal, history, context) : emptyJournal);
}

export async function seedLanguage(services: Services, language: Language): Promise<void> {
  const { journal, settings } = createStores(services);
  await journal.load();
  if (journal.getState().status !== 'ready') return;
  settings.setLanguage(language);
  await journal.save();
}
