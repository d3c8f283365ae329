import { useEffect, useRef, useState } from 'react';

import { useMediaStore } from '../../../database/database-context';
import type { PhotoResult } from '../../../services/photos';
import { useServices } from '../../../services/services-context';

export type PhotoProblem = Exclude<PhotoResult['status'], 'selected' | 'canceled'>;

export interface PhotoCapture {
  problem: PhotoProblem | null;
  takePhoto: () => Promise<void>;
  pickPhotos: () => Promise<void>;
}

export function usePhotoCapture(tripId: string): PhotoCapture {
  const { appState, haptics, ids, permissions, photos } = useServices();
  const mediaStore = useMediaStore();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const isPickerOpen = useRef(false);

  useEffect(() => {
    if (problem !== 'permissionDenied') return;
    // The user may return from the system settings with the permission granted.
    return appState.subscribe(async () => {
      if ((await permissions.getStatus('camera')) === 'granted') setProblem(null);
    });
  }, [appState, permissions, problem]);

  async function savePhotos(temporaryUris: string[]): Promise<void> {
    const now = Date.now();
    const isSaved = await mediaStore.saveMedia(
      temporaryUris.map((temporaryUri, index) => ({
        tripId,
        temporaryUri,
        // Descending times keep the picker's order in the newest-first grid.
        entry: { kind: 'photo', id: ids.createUuid(), occurredAt: now - index },
      })),
    );
    haptics.playEffect(isSaved ? 'success' : 'alert');
  }

  async function addPhotos(openPicker: () => Promise<PhotoResult>): Promise<void> {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setProblem(null);
    const result = await openPicker().catch((): PhotoResult => ({ status: 'failed' }));
    isPickerOpen.current = false;
    if (result.status === 'selected') await savePhotos(result.temporaryUris);
    else if (result.status !== 'canceled') setProblem(result.status);
  }

  async function openCamera(): Promise<PhotoResult> {
    const status = await permissions.requestPermission('camera');
    return status === 'granted' ? photos.takePhoto() : { status: 'permissionDenied' };
  }

  return {
    problem,
    takePhoto: () => addPhotos(openCamera),
    pickPhotos: () => addPhotos(() => photos.pickPhotos()),
  };
}
