import type { PhotoResult, PhotoService } from '../../src/services/photos';
import type { FakeDevice } from './fake-device';
import { createTemporaryFile, type FakeDisk } from './fake-disk';

const PHOTO_PALETTES = [
  { sky: '#D8E9F0', sun: '#FFFFFF', mountain: '#A5BDCB' },
  { sky: '#FBE3B8', sun: '#F6A44F', mountain: '#D9A37E' },
  { sky: '#3B4272', sun: '#FFD98A', mountain: '#585C8C' },
  { sky: '#F7D6CF', sun: '#FFF3D6', mountain: '#B78E9B' },
];

/** A small landscape, as a data URI, that differs with `photoIndex`. */
function createPhotoContent(photoIndex: number): string {
  const palette = PHOTO_PALETTES[photoIndex % PHOTO_PALETTES.length];
  const peakX = 90 + ((photoIndex * 70) % 200);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="${palette?.sky}"/>
    <circle cx="${400 - peakX}" cy="70" r="28" fill="${palette?.sun}"/>
    <path d="M0 190 ${peakX} 70l70 80 40-30L400 200v100H0z" fill="${palette?.mountain}"/>
    <path d="M0 215q100-40 200-5t200-15v105H0z" fill="#4E8A6F"/>
    <path d="M0 262q200-35 400 0v38H0z" fill="#1E4634"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function createFakePhotos(device: FakeDevice, disk: FakeDisk): PhotoService {
  async function selectPhoto(kind: 'camera' | 'photoLibrary'): Promise<PhotoResult> {
    const isSelected = await device.openSystemScreen({ kind });
    if (!isSelected) return { status: 'canceled' };
    const temporaryUri = createTemporaryFile(disk, 'jpg', createPhotoContent(disk.files.size));
    return { status: 'selected', temporaryUris: [temporaryUri] };
  }

  return {
    async takePhoto() {
      const { hasCamera, cameraPermission } = device.getState();
      if (!hasCamera) return { status: 'cameraUnavailable' };
      if (cameraPermission !== 'granted') return { status: 'permissionDenied' };
      return selectPhoto('camera');
    },
    pickPhotos: () => selectPhoto('photoLibrary'),
  };
}
