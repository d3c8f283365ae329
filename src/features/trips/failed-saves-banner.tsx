import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SaveErrorBanner } from '../../common/forms/save-error-banner';
import { useMediaStore } from '../../database/database-context';
import type { CapturedMedia } from '../../database/media-files';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';

function formatFailureTitle(mediaList: CapturedMedia[]): string {
  const hasPhoto = mediaList.some(({ entry }) => entry.kind === 'photo');
  const hasClip = mediaList.some(({ entry }) => entry.kind === 'voice');
  if (hasPhoto && hasClip) return `${mediaList.length} photos and voice notes were not saved`;
  const noun = hasPhoto ? 'photo' : 'voice note';
  if (mediaList.length === 1) return `The ${noun} was not saved`;
  return `${mediaList.length} ${noun}s were not saved`;
}

/** Offers to retry the photos and voice clips whose save failed. */
export function FailedSavesBanner(): ReactElement | null {
  const { alerts, haptics } = useServices();
  const mediaStore = useMediaStore();
  const failedSaves = useStore(mediaStore.state, (state) => state.failedSaves);
  const [firstFailure] = failedSaves;
  if (!firstFailure) return null;

  async function retrySaves(): Promise<void> {
    haptics.playEffect((await mediaStore.retryFailedSaves()) ? 'success' : 'alert');
  }

  async function discardSaves(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: 'Discard without saving?',
      message: 'What was not saved will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await mediaStore.discardFailedSaves();
  }

  return (
    <SaveErrorBanner
      title={formatFailureTitle(failedSaves.map(({ media }) => media))}
      error={firstFailure.error}
    >
      <Button label="Try again" icon={RotateCw} variant="surface" isCompact onPress={retrySaves} />
      <Button label="Discard" variant="surface" isCompact onPress={discardSaves} />
    </SaveErrorBanner>
  );
}
