import { LANGUAGES, type Language } from '../../src/domain/language';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/seedScenario';

/** Reads the preview's parameters and removes them from the address, so that a reload keeps the stored data. */
export function consumeUrlParameters(): { scenario?: ScenarioName; language?: Language } {
  const parameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', window.location.pathname);
  return {
    scenario: SCENARIO_NAMES.find((name) => name === parameters.get('scenario')),
    language: LANGUAGES.find((language) => language === parameters.get('language')),
  };
}
