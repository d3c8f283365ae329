import { createStore, type StoreApi } from 'zustand/vanilla';

import { listOpenIncidents, saveIncidents, type StoredIncident } from '../../database/care-events';
import type { DatabaseClient } from '../../database/database-client';
import { logStorageFailure } from '../../database/log-storage-failure';
import type { CareEventKind } from '../../domain/care-event';
import {
  addEvents,
  getGapTime,
  isDuplicateEvent,
  removeEvent,
  type Incident,
} from '../../domain/care/incident';
import type { Services } from '../../services/services';
import { createStorageSync, type StorageState } from './storage-sync';

export interface CareLogState {
  /** Receives new events. */
  currentIncident: Incident | null;
  /** Open incidents from before a gap, newest first. The user merges or closes each one. */
  earlierIncidents: readonly Incident[];
}

export interface CareLog {
  state: StoreApi<CareLogState>;
  storage: StorageState;
  recordEvent(kind: CareEventKind, guideId: string): 'recorded' | 'duplicate';
  undoEvent(eventId: string): void;
  /** Corrects the time of an event that was recorded after it happened. */
  backdateEvent(eventId: string, offsetMs: number): void;
  mergeEarlierIncident(incidentId: string): void;
  closeEarlierIncident(incidentId: string): void;
  closeAllIncidents(): void;
  retryStorage(): void;
  start(): () => void;
}

function listIncidents({ currentIncident, earlierIncidents }: CareLogState): Incident[] {
  return currentIncident ? [currentIncident, ...earlierIncidents] : [...earlierIncidents];
}

export function hasCareEvents(state: CareLogState): boolean {
  return listIncidents(state).some((incident) => incident.events.length > 0);
}

export function createCareLog(services: Services, database: DatabaseClient): CareLog {
  const state = createStore<CareLogState>(() => ({ currentIncident: null, earlierIncidents: [] }));
  const unsavedClosedIncidents: StoredIncident[] = [];
  const sync = createStorageSync({
    loadData: loadLog,
    saveData: saveLog,
    onFailure: logUnexpectedFailure,
    onRetry: reopenFailedDatabase,
  });
  let gapTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadLog(): Promise<void> {
    const incidents = await database.read(listOpenIncidents);
    const { currentIncident, earlierIncidents } = state.getState();
    // Events that were recorded before the load stay separate from the stored ones.
    const isMemoryEmpty = !currentIncident && earlierIncidents.length === 0;
    state.setState(
      isMemoryEmpty
        ? { currentIncident: incidents[0] ?? null, earlierIncidents: incidents.slice(1) }
        : { earlierIncidents: [...earlierIncidents, ...incidents] },
    );
    checkGap();
  }

  async function saveLog(): Promise<void> {
    const closedIncidents = [...unsavedClosedIncidents];
    const openIncidents = listIncidents(state.getState()).map((incident) => ({
      ...incident,
      closedAt: null,
    }));
    await database.write((sql) => saveIncidents(sql, [...openIncidents, ...closedIncidents]));
    unsavedClosedIncidents.splice(0, closedIncidents.length);
  }

  /** A database that failed to open rejects every task, and reports that through its own state. */
  function logUnexpectedFailure(error: unknown): void {
    if (database.state.getState().status !== 'ready') return;
    logStorageFailure('Synchronizing the care log', error);
  }

  function reopenFailedDatabase(): void {
    const { status } = database.state.getState();
    if (status !== 'ready' && status !== 'opening') database.retry();
  }

  /** Turns the current incident into an earlier one at its gap time. */
  function checkGap(): void {
    clearTimeout(gapTimer);
    const { currentIncident, earlierIncidents } = state.getState();
    if (!currentIncident) return;
    const remainingMs = getGapTime(currentIncident) - Date.now();
    if (remainingMs > 0) {
      gapTimer = setTimeout(checkGap, remainingMs);
      return;
    }
    const expiredIncidents = currentIncident.events.length > 0 ? [currentIncident] : [];
    state.setState({
      currentIncident: null,
      earlierIncidents: [...expiredIncidents, ...earlierIncidents],
    });
  }

  function commitChange(change: Partial<CareLogState>): void {
    state.setState(change);
    sync.markChanged();
    checkGap();
  }

  function getOrCreateCurrentIncident(): Incident {
    checkGap();
    const { currentIncident } = state.getState();
    return currentIncident ?? { id: services.ids.createUuid(), startedAt: Date.now(), events: [] };
  }

  function findEarlierIncident(incidentId: string): Incident | undefined {
    return state.getState().earlierIncidents.find(({ id }) => id === incidentId);
  }

  function closeIncident(incident: Incident, change: Partial<CareLogState> = {}): void {
    unsavedClosedIncidents.push({ ...incident, closedAt: Date.now() });
    const earlierIncidents = state
      .getState()
      .earlierIncidents.filter(({ id }) => id !== incident.id);
    commitChange({ ...change, earlierIncidents });
  }

  return {
    state,
    storage: sync.state,
    recordEvent(kind, guideId) {
      const incident = getOrCreateCurrentIncident();
      const event = { id: services.ids.createUuid(), kind, guideId, occurredAt: Date.now() };
      if (isDuplicateEvent(incident, event)) return 'duplicate';
      commitChange({ currentIncident: addEvents(incident, [event]) });
      return 'recorded';
    },
    undoEvent(eventId) {
      const { currentIncident } = state.getState();
      if (currentIncident) commitChange({ currentIncident: removeEvent(currentIncident, eventId) });
    },
    backdateEvent(eventId, offsetMs) {
      const { currentIncident } = state.getState();
      const event = currentIncident?.events.find(({ id }) => id === eventId);
      if (!currentIncident || !event) return;
      const backdatedEvent = { ...event, occurredAt: event.occurredAt - offsetMs };
      commitChange({
        currentIncident: addEvents(removeEvent(currentIncident, eventId), [backdatedEvent]),
      });
    },
    mergeEarlierIncident(incidentId) {
      const incident = findEarlierIncident(incidentId);
      if (!incident) return;
      const currentIncident = addEvents(getOrCreateCurrentIncident(), incident.events);
      closeIncident({ ...incident, events: [] }, { currentIncident });
    },
    closeEarlierIncident(incidentId) {
      const incident = findEarlierIncident(incidentId);
      if (incident) closeIncident(incident);
    },
    closeAllIncidents() {
      for (const incident of listIncidents(state.getState())) {
        closeIncident(incident, { currentIncident: null });
      }
    },
    retryStorage() {
      reopenFailedDatabase();
      sync.synchronizeData();
    },
    start() {
      const stopFunctions = [
        sync.start(),
        database.onReady(sync.synchronizeData),
        // Timeouts do not advance while the phone sleeps.
        services.appState.subscribe(checkGap),
        () => clearTimeout(gapTimer),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
