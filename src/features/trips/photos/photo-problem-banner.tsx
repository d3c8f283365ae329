import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { PhotoCapture, PhotoProblem } from './use-photo-capture';

const PROBLEM_TEXTS: Record<PhotoProblem, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Camera access is off',
    message: 'Allow it in Settings to take photos here.',
  },
  cameraUnavailable: {
    title: 'The camera is not available',
    message: 'You can still add a photo from your library.',
  },
  failed: { title: 'That photo could not be added', message: 'Try again, or pick another one.' },
};

export function PhotoProblemBanner({ capture }: { capture: PhotoCapture }): ReactElement | null {
  const { permissions } = useServices();
  if (!capture.problem) return null;
  return (
    <Banner tone="amber" icon={CameraOff} isAlert {...PROBLEM_TEXTS[capture.problem]}>
      {capture.problem === 'permissionDenied' && (
        <Button
          label="Open Settings"
          variant="surface"
          isCompact
          onPress={() => permissions.openAppSettings()}
        />
      )}
      <Button label="Pick from library" variant="surface" isCompact onPress={capture.pickPhotos} />
    </Banner>
  );
}
