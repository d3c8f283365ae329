import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DatabaseFallback } from '../../../common/database-gate';
import { SaveErrorBanner } from '../../../common/forms/save-error-banner';
import { DetailScreen } from '../../../common/screen/detail-screen';
import { goBack } from '../../../common/screen/go-back';
import { NotFoundScreen } from '../../../common/screen/not-found-screen';
import { HEADER_MAX_FONT_SCALE } from '../../../common/screen/screen-header';
import { usePhotos } from '../../../database/trip-hooks';
import { formatClockTime } from '../../../domain/time-format';
import { toCalendarDate } from '../../../domain/trips/calendar-date';
import { getRecordedClockTime, type PhotoItem } from '../../../domain/trips/timeline';
import { formatDayHeading } from '../../../domain/trips/trip-text';
import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DARK_COLORS, SCREEN_MARGIN } from '../../../ui/theme';
import { DarkTheme } from '../../../ui/theme-provider';
import { useDeleteEntry } from '../use-delete-entry';
import { useToday } from '../use-today';
import { useWriteAction } from '../use-write-action';
import { PhotoPager } from './photo-pager';

function PhotoTime({ photo }: { photo: PhotoItem }): ReactElement {
  const { locale } = useServices();
  const clockTime = getRecordedClockTime(photo);
  const day = formatDayHeading(toCalendarDate(clockTime), useToday());
  return (
    <Text role="heading" isStrong isCentered maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
      {day}, {formatClockTime(clockTime, locale.uses24HourClock())}
    </Text>
  );
}

function PhotoViewer({ photos, entryId }: { photos: PhotoItem[]; entryId: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<PhotoItem>>(null);
  const [initialIndex] = useState(() => photos.findIndex((photo) => photo.id === entryId));
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const { failure, runWrite } = useWriteAction();
  const deletePhoto = useDeleteEntry('photo', runWrite);
  if (initialIndex === -1) return <NotFoundScreen />;

  // The list shrinks after a deletion, and an overscroll reports an index beyond either end.
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[index];
  // The last photo was deleted, and the screen is closing.
  if (!photo) return <View style={styles.screen} />;

  function showPhoto(photoIndex: number): void {
    setScrolledIndex(photoIndex);
    listRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  async function deleteShownPhoto(photoId: string): Promise<void> {
    if ((await deletePhoto(photoId)) && photos.length === 1) goBack();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <DarkTheme>
        <StatusBar style="light" />
        <Row style={styles.bar}>
          <IconButton variant="secondary" label="Close" icon={X} onPress={goBack} />
          <PhotoTime photo={photo} />
          <IconButton
            variant="secondary"
            label="Delete photo"
            icon={Trash}
            onPress={() => deleteShownPhoto(photo.id)}
          />
        </Row>
        {failure && (
          <View style={styles.failure}>
            <SaveErrorBanner {...failure} />
          </View>
        )}
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setScrolledIndex}
          listRef={listRef}
        />
        <Row style={styles.bar}>
          <IconButton
            variant="secondary"
            label="Previous photo"
            icon={ChevronLeft}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Text isTabular aria-live="polite">
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            variant="secondary"
            label="Next photo"
            icon={ChevronRight}
            isDisabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      </DarkTheme>
    </View>
  );
}

export function PhotoViewerScreen(): ReactElement {
  const { tripId, entryId } = useLocalSearchParams<{ tripId: string; entryId: string }>();
  const photosQuery = usePhotos(tripId);
  if (photosQuery.data) return <PhotoViewer photos={photosQuery.data} entryId={entryId} />;
  return (
    <DetailScreen>
      <DatabaseFallback query={photosQuery} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  bar: { justifyContent: 'space-between', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  failure: { paddingHorizontal: SCREEN_MARGIN },
});
