import type { Services } from '../../services/services';
import { runSync, type SyncOutcome } from './runSync';
import type { SyncServices } from './syncPass';

const CHANGE_DEBOUNCE_MS = 2_000;
const FIRST_RETRY_DELAY_MS = 2_000;
/** Also the interval at which an open app looks for the changes of other phones. */
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_TRANSFER_POLL_DELAY_MS = 15_000;

function getNextDelayMs(outcome: SyncOutcome | null, attemptCount: number): number {
  const maxDelayMs = outcome?.status === 'transferring' ? MAX_TRANSFER_POLL_DELAY_MS : MAX_RETRY_DELAY_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, maxDelayMs);
}

/**
 * Syncs now, whenever the app enters or leaves the foreground, and shortly after each change. After each of these it
 * repeats with exponential backoff, which retries a failure and finds late files. Returns a function that stops it.
 */
export function startSyncScheduler(
  services: SyncServices & Pick<Services, 'appState' | 'databaseChanges'>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number, attemptCount: number = 0): void {
    clearTimeout(timer);
    const ownTimer = setTimeout(async () => {
      const outcome = (await runSync(services).catch(console.warn)) ?? null;
      // A trigger or a stop during the pass has replaced the timer.
      if (timer !== ownTimer || outcome?.status === 'off') return;
      scheduleSync(getNextDelayMs(outcome, attemptCount), attemptCount + 1);
    }, delayMs);
    timer = ownTimer;
  }

  const removeStatusListener = services.appState.addListener((status) => {
    if (status !== 'inactive') scheduleSync(0);
  });
  const removeChangeListener = services.databaseChanges.addListener((tableNames) => {
    // Turning sync on, or approving an account, is the one transaction that writes both of these tables.
    if (tableNames.includes('setting') && tableNames.includes('sync_state')) scheduleSync(0);
    else if (tableNames.includes('record_index')) scheduleSync(CHANGE_DEBOUNCE_MS);
  });
  scheduleSync(0);

  return () => {
    removeStatusListener();
    removeChangeListener();
    clearTimeout(timer);
    timer = undefined;
  };
}
