import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockTime } from '../../../domain/time-format';
import {
  getRecordedClockTime,
  PHOTOS_PER_ROW,
  type PhotoItem,
} from '../../../domain/trips/timeline';
import { useServices } from '../../../services/services-context';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { openPhoto } from '../trip-routes';
import { useIsFileMissing } from '../use-is-file-missing';
import { PrivatePhoto } from './private-photo';

/** The tile has a fixed size, so its text grows less than the body's. */
const TILE_MAX_FONT_SCALE = 1.3;

function PhotoTile({ tripId, photo }: { tripId: string; photo: PhotoItem }): ReactElement {
  const { locale } = useServices();
  const colors = useColors();
  const isMissing = useIsFileMissing(photo.filePath);
  const label = `Photo from ${formatClockTime(getRecordedClockTime(photo), locale.uses24HourClock())}`;
  return (
    <Touchable
      label={isMissing ? `${label}, File missing` : label}
      onPress={() => openPhoto(tripId, photo.id)}
      style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
    >
      {isMissing ? (
        <>
          <Icon icon={ImageOff} />
          <Text
            variant="small"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
          >
            File missing
          </Text>
        </>
      ) : (
        <PrivatePhoto filePath={photo.filePath} />
      )}
    </Touchable>
  );
}

interface PhotoGridRowProps {
  tripId: string;
  photos: PhotoItem[];
}

export function PhotoGridRow({ tripId, photos }: PhotoGridRowProps): ReactElement {
  const cells = Array.from({ length: PHOTOS_PER_ROW }, (_, index) => photos[index]);
  return (
    <Row gap={6}>
      {cells.map((photo, index) => (
        <View key={photo?.id ?? index} style={styles.cell}>
          {photo && <PhotoTile tripId={tripId} photo={photo} />}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
});
