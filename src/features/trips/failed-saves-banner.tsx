import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SaveErrorBanner } from '../../common/forms/save-error-banner';
import { useMediaStore } from '../../database/database-context';
import { formatFailedSavesTitle } from '../../domain/trips/failed-saves-title';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';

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
      title={formatFailedSavesTitle(failedSaves.map(({ media }) => media.entry.kind))}
      error={firstFailure.error}
    >
      <Button label="Try again" icon={RotateCw} variant="surface" isCompact onPress={retrySaves} />
      <Button label="Discard" variant="surface" isCompact onPress={discardSaves} />
    </SaveErrorBanner>
  );
}
