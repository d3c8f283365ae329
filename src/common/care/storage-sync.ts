import { createStore, type StoreApi } from 'zustand/vanilla';

const RETRY_INTERVAL_MS = 30_000;

interface StorageSyncState {
  isLoaded: boolean;
  /** The latest attempt to load or save failed. */
  hasFailed: boolean;
}

interface StorageSyncOptions {
  /** Merges the stored data into memory. It succeeds once, before the first `saveData`. */
  loadData(): Promise<void>;
  /** Writes all of the data in memory. */
  saveData(): Promise<void>;
  /** Runs for the first of consecutive failures. */
  onFailure(error: unknown): void;
  /** Runs before each periodic retry. */
  onRetry?(): void;
}

interface StorageSync {
  state: StoreApi<StorageSyncState>;
  markChanged(): void;
  /** Loads and saves whatever is outstanding. */
  synchronizeData(): void;
  start(): () => void;
}

/** Write-behind persistence: memory is authoritative, and a failed save is retried periodically. */
export function createStorageSync(options: StorageSyncOptions): StorageSync {
  const state = createStore<StorageSyncState>(() => ({ isLoaded: false, hasFailed: false }));
  let changeCount = 0;
  let savedChangeCount = 0;
  let queueTail = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  async function loadAndSave(): Promise<void> {
    if (!state.getState().isLoaded) {
      await options.loadData();
      state.setState({ isLoaded: true });
    }
    const savingChangeCount = changeCount;
    if (savingChangeCount !== savedChangeCount) await options.saveData();
    savedChangeCount = savingChangeCount;
  }

  async function runAttempt(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await loadAndSave();
      state.setState({ hasFailed: false });
    } catch (error) {
      // Stopping the app closes the database under an attempt that is in progress.
      if (!isStarted) return;
      if (!state.getState().hasFailed) options.onFailure(error);
      state.setState({ hasFailed: true });
      if (changeCount !== savedChangeCount) {
        retryTimer = setTimeout(retryAttempt, RETRY_INTERVAL_MS);
      }
    }
  }

  function retryAttempt(): void {
    options.onRetry?.();
    synchronizeData();
  }

  function synchronizeData(): void {
    queueTail = queueTail.then(runAttempt);
  }

  return {
    state,
    synchronizeData,
    markChanged() {
      changeCount += 1;
      synchronizeData();
    },
    start() {
      isStarted = true;
      synchronizeData();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
      };
    },
  };
}

export type StorageState = StoreApi<StorageSyncState>;
