import { useEffect, useState } from 'react';
import { readAgeConfirmation, writeAgeConfirmation } from '../db/settingsRepository';
import { useServices } from './useServices';

type StartupStatus = 'loading' | 'age-gate' | 'ready';

/** Loads the settings and the saved results. A storage failure never blocks the user. */
export function useStartup(): { status: StartupStatus; confirmAge(): void } {
  const { store, historyStore } = useServices();
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    void Promise.all([
      readAgeConfirmation(store).catch(() => false),
      historyStore.getState().runOperation((repository) => repository.listMeasurements()),
    ]).then(([isAgeConfirmed]) => setStatus(isAgeConfirmed ? 'ready' : 'age-gate'));
  }, [store, historyStore]);

  function confirmAge(): void {
    setStatus('ready');
    // After a failed write, the gate shows again at the next launch.
    writeAgeConfirmation(store).catch(() => undefined);
  }

  return { status, confirmAge };
}
