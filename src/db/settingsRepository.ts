import type { KeyValueStore } from './keyValueStore';
import { FORMAT_VERSION, parseJsonObject, SETTINGS_KEY } from './storageFormat';

export async function readAgeConfirmation(store: KeyValueStore): Promise<boolean> {
  return parseJsonObject((await store.get(SETTINGS_KEY)) ?? '')?.ageConfirmed === true;
}

export function writeAgeConfirmation(store: KeyValueStore): Promise<void> {
  const settings = {
    version: FORMAT_VERSION,
    ageConfirmed: true,
    confirmedAt: new Date().toISOString(),
  };
  return store.set(SETTINGS_KEY, JSON.stringify(settings));
}
