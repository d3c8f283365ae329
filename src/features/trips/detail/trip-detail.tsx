import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useStore } from 'zustand';

import { SaveErrorBanner } from '../../../common/forms/save-error-banner';
import { DetailScreen } from '../../../common/screen/detail-screen';
import type { TimelineRow } from '../../../domain/trips/timeline';
import type { Trip } from '../../../domain/trips/trip';
import { IconButton } from '../../../ui/button';
import { FailedSavesBanner } from '../failed-saves-banner';
import { PhotoProblemBanner } from '../photos/photo-problem-banner';
import { usePhotoCapture } from '../photos/use-photo-capture';
import { TripTimeline } from '../timeline/trip-timeline';
import { openNewNote } from '../trip-routes';
import { useDeleteEntry } from '../use-delete-entry';
import { useToday } from '../use-today';
import { useWriteAction } from '../use-write-action';
import { MicrophoneDeniedBanner, RecorderNoticeBanner } from '../voice/recorder-banners';
import { RecordingPanel } from '../voice/recording-panel';
import { useTripAudio } from '../voice/use-trip-audio';
import { EntryToolbar } from './entry-toolbar';
import { TripHeading } from './trip-heading';
import { PhotoMenu, TripOptionsMenu } from './trip-menus';
import { useTripActions } from './use-trip-actions';

export function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const today = useToday();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [openMenu, setOpenMenu] = useState<'options' | 'photo' | null>(null);
  const { failure, runWrite } = useWriteAction();
  const tripActions = useTripActions(trip, runWrite);
  const photoCapture = usePhotoCapture(trip.id);
  const { playback, recorder, recordVoice } = useTripAudio(trip.id);
  const isRecording = useStore(recorder.state, (state) => state.status === 'recording');
  const isMicrophoneDenied = useStore(recorder.state, (state) => state.isMicrophoneDenied);
  const deleteClipEntry = useDeleteEntry('voice note', runWrite);
  const closeMenu = (): void => setOpenMenu(null);

  const deleteClip = useCallback(
    (entryId: string) => {
      playback.stopPlayback();
      void deleteClipEntry(entryId);
    },
    [deleteClipEntry, playback],
  );

  /** New entries and banners appear at the top of the list. */
  const scrollToTop = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  useEffect(scrollToTop, [scrollToTop, failure, isRecording, isMicrophoneDenied]);

  const header = (
    <>
      {failure && <SaveErrorBanner {...failure} />}
      <FailedSavesBanner />
      <PhotoProblemBanner capture={photoCapture} />
      <RecorderNoticeBanner recorder={recorder} />
      <TripHeading trip={trip} today={today} actions={tripActions} isRecording={isRecording} />
      {isMicrophoneDenied && <MicrophoneDeniedBanner />}
    </>
  );

  const toolbar = (
    <EntryToolbar
      isMicrophoneDenied={isMicrophoneDenied}
      onAddNote={() => {
        scrollToTop();
        openNewNote(trip.id);
      }}
      onRecordVoice={recordVoice}
      onAddPhoto={() => {
        scrollToTop();
        setOpenMenu('photo');
      }}
    />
  );

  return (
    <View style={styles.fill}>
      <View aria-hidden={openMenu !== null} style={styles.fill}>
        <DetailScreen
          isScrollable={false}
          headerAction={
            <IconButton
              icon={Ellipsis}
              label="Trip options"
              isDisabled={isRecording}
              onPress={() => setOpenMenu('options')}
            />
          }
          footer={isRecording ? <RecordingPanel recorder={recorder} /> : toolbar}
        >
          <TripTimeline
            trip={trip}
            today={today}
            header={header}
            listRef={listRef}
            playback={playback}
            isRecording={isRecording}
            onDeleteClip={deleteClip}
          />
        </DetailScreen>
      </View>
      {openMenu === 'options' && (
        <TripOptionsMenu trip={trip} actions={tripActions} onClose={closeMenu} />
      )}
      {openMenu === 'photo' && <PhotoMenu capture={photoCapture} onClose={closeMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
