import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { PermissionService } from '../services/permissions';
import type { PhotoResult, PhotoService } from '../services/photos';

const MAX_EDGE_PIXELS = 2048;
// iOS decodes every selected photo at full size, concurrently.
const MAX_SELECTION_COUNT = 10;

// A quality below 1 requests re-encoding, which drops the GPS position. See `PhotoService`.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
} as const;

function toPhotoResult({ didCancel, errorCode, assets = [] }: ImagePickerResponse): PhotoResult {
  if (didCancel) return { status: 'canceled' };
  if (errorCode === 'permission') return { status: 'permissionDenied' };
  if (errorCode === 'camera_unavailable') return { status: 'cameraUnavailable' };

  const temporaryUris = assets.flatMap((asset) => asset.uri ?? []);
  return temporaryUris.length > 0 ? { status: 'selected', temporaryUris } : { status: 'failed' };
}

export function createPhotoService(permissions: PermissionService): PhotoService {
  return {
    async takePhoto() {
      // Without the permission, iOS shows a black camera and Android returns the code `others`.
      const status = await permissions.getStatus('camera');
      if (status !== 'granted') return { status: 'permissionDenied' };
      return toPhotoResult(await launchCamera({ ...PHOTO_OPTIONS, saveToPhotos: false }));
    },

    async pickPhotos() {
      return toPhotoResult(
        await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: MAX_SELECTION_COUNT }),
      );
    },
  };
}
