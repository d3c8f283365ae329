import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Illustration } from '../../../common/illustration';
import type { TripSummary } from '../../../domain/trips/trip-list';
import { PrivatePhoto } from '../photos/private-photo';

const LANDSCAPE_NAMES = ['day', 'coast', 'sunset', 'lake', 'night', 'forest'];

/** The same trip always gets the same landscape. */
function getLandscapeName(tripId: string): string {
  const codeSum = [...tripId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `landscape-${LANDSCAPE_NAMES[codeSum % LANDSCAPE_NAMES.length]}`;
}

interface TripCoverProps {
  trip: TripSummary;
  style: StyleProp<ViewStyle>;
}

/** The latest photo, over a landscape that shows when there is none or its file is missing. */
export function TripCover({ trip, style }: TripCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Illustration name={getLandscapeName(trip.id)} isDecorative style={styles.landscape} />
      {trip.coverPath !== null && <PrivatePhoto filePath={trip.coverPath} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  landscape: { height: '100%', aspectRatio: undefined },
});
