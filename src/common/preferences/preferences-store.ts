import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTimeZoneRegionCode } from '../../content/regions';
import type { LocaleService } from '../../services/locale';
import type { Services } from '../../services/services';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from './preferences-file';

interface DeviceRegions {
  timeZoneRegionCode: string | null;
  deviceRegionCode: string | null;
}

export interface PreferencesState extends Preferences, DeviceRegions {
  /** The first read has not settled yet. */
  isLoading: boolean;
  /** Why a change is held in memory only, or `null`. */
  saveError: unknown;
}

export interface PreferencesStore extends StoreApi<PreferencesState> {
  start(): () => void;
  chooseRegion(regionCode: string): Promise<void>;
  setPreparationDismissed(isDismissed: boolean): Promise<void>;
  /** Reads the file if it is still unread, then writes the unsaved changes. Never rejects. */
  synchronize(): Promise<void>;
}

function readDeviceRegions(locale: LocaleService): DeviceRegions {
  return {
    timeZoneRegionCode: getTimeZoneRegionCode(locale.getTimeZone()),
    deviceRegionCode: locale.getRegionCode(),
  };
}

/** The choices that must survive a broken database, and the device's time zone and region setting. */
export function createPreferencesStore({ appState, files, locale }: Services): PreferencesStore {
  const store = createStore<PreferencesState>(() => ({
    ...DEFAULT_PREFERENCES,
    ...readDeviceRegions(locale),
    isLoading: true,
    saveError: null,
  }));
  /** `null` until a read succeeds. Nothing is written before that. */
  let savedPreferences: Preferences | null = null;
  let unsavedChanges: Partial<Preferences> | null = null;
  let fileQueue = Promise.resolve();

  async function readThenWrite(): Promise<void> {
    try {
      savedPreferences ??= await readPreferences(files);
      const changes = unsavedChanges;
      const preferences = { ...savedPreferences, ...changes };
      store.setState({ ...preferences, isLoading: false });
      if (changes) await writePreferences(files, preferences);
      savedPreferences = preferences;
      // A change made during the write has replaced the object and has its own queue entry.
      if (unsavedChanges === changes) unsavedChanges = null;
      store.setState({ saveError: null });
    } catch (error) {
      store.setState({ isLoading: false, saveError: unsavedChanges ? error : null });
    }
  }

  function synchronize(): Promise<void> {
    fileQueue = fileQueue.then(readThenWrite);
    return fileQueue;
  }

  function applyChanges(changes: Partial<Preferences>): Promise<void> {
    unsavedChanges = { ...unsavedChanges, ...changes };
    store.setState(changes);
    return synchronize();
  }

  async function refreshState(): Promise<void> {
    store.setState(readDeviceRegions(locale));
    await synchronize();
    const { declinedRegionCode, timeZoneRegionCode } = store.getState();
    if (declinedRegionCode === null || timeZoneRegionCode === null) return;
    // A region chosen before travel must not suppress the offer to switch back after the return.
    if (declinedRegionCode !== timeZoneRegionCode) await applyChanges({ declinedRegionCode: null });
  }

  return {
    ...store,
    start() {
      void refreshState();
      return appState.subscribe((visibility) => {
        if (visibility === 'foreground') void refreshState();
      });
    },
    chooseRegion: (chosenRegionCode) =>
      applyChanges({ chosenRegionCode, declinedRegionCode: store.getState().timeZoneRegionCode }),
    setPreparationDismissed: (isPreparationDismissed) => applyChanges({ isPreparationDismissed }),
    synchronize,
  };
}
