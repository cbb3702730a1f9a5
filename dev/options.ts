/** What the dev panel has switched, kept in the browser's local storage. */
import { Observable } from '../core/observable';
import type { SourceId } from './sources/catalog';
import type { Fault } from './sources/sampleFetch';
import { LIVE_KEY, OPTIONS_KEY } from './storageKeys';
import type { ScenarioId } from './world/scenarios';

export interface PreviewOptions {
  scenario: ScenarioId;
  faults: Partial<Record<SourceId, Fault>>;
  isOffline: boolean;
  isLocationGranted: boolean;
}

const DEFAULTS: PreviewOptions = {
  scenario: 'rainLater',
  faults: {},
  isOffline: false,
  isLocationGranted: true,
};

export const isLive = localStorage.getItem(LIVE_KEY) === 'live';

export const options = new Observable<PreviewOptions>({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(OPTIONS_KEY) ?? '{}'),
});

export function changeOptions(changes: Partial<PreviewOptions>): void {
  options.set({ ...options.get(), ...changes });
  localStorage.setItem(OPTIONS_KEY, JSON.stringify(options.get()));
  if (changes.scenario) location.reload();
}

export function setLive(live: boolean): void {
  localStorage.setItem(LIVE_KEY, live ? 'live' : 'sample');
  location.reload();
}
