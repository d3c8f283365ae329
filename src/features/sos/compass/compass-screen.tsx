import { useFocusEffect } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LocationPrompt } from '../../../common/location/location-prompt';
import { useLocation } from '../../../common/location/use-location';
import { DetailScreen } from '../../../common/screen/detail-screen';
import { useUsageEvent } from '../../../common/usage/use-usage-event';
import { getGeomagneticField } from '../../../domain/compass/geomagnetic-model';
import { useServices } from '../../../services/services-context';
import { Card } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { BearingControl } from './bearing-control';
import { CompassDial } from './compass-dial';
import { CompassStatus } from './compass-status';
import { createCompassStore } from './compass-store';
import type { NorthReference } from './compass-text';
import { CompassUnavailable } from './compass-unavailable';

type NorthOption = 'magnetic' | 'true';

const NORTH_OPTIONS = [
  { value: 'magnetic', label: 'Magnetic north' },
  { value: 'true', label: 'True north' },
] as const;

export function CompassScreen(): ReactElement {
  useUsageEvent({ targetType: 'tool', targetId: 'compass' });
  const services = useServices();
  const [compass] = useState(() => createCompassStore(services));
  const [chosenOption, setChosenOption] = useState<NorthOption | null>(null);
  const [bearingDegrees, setBearingDegrees] = useState<number | null>(null);
  const isAvailable = useStore(compass, (state) => state.isAvailable);
  useFocusEffect(compass.start);

  const location = useLocation(isAvailable);
  const { fix } = location;
  const field = useMemo(() => fix && getGeomagneticField(fix, new Date(fix.measuredAt)), [fix]);
  useEffect(() => compass.setExpectedField(field), [compass, field]);

  if (!isAvailable) return <CompassUnavailable />;

  function selectNorth(option: NorthOption): void {
    setChosenOption(option);
    if (option === 'true' && location.status === 'requestable') location.runAction();
  }

  const northOption = chosenOption ?? (field ? 'true' : 'magnetic');
  const north: NorthReference =
    northOption === 'true' && field
      ? { name: 'True north', offsetDegrees: field.declinationDegrees }
      : { name: 'Magnetic north', offsetDegrees: 0 };
  const headingProps = { compass, north, bearingDegrees };
  return (
    <DetailScreen footer={<BearingControl {...headingProps} onChange={setBearingDegrees} />}>
      <CompassDial {...headingProps} />
      <CompassStatus compass={compass} north={north} />
      <SegmentedControl
        label="North"
        options={NORTH_OPTIONS}
        value={northOption}
        onChange={selectNorth}
      />
      {northOption === 'true' && !field && (
        <Card>
          <Text variant="caption" color="serious" isStrong>
            Showing magnetic north until your position is known
          </Text>
          <LocationPrompt location={location} />
        </Card>
      )}
    </DetailScreen>
  );
}
