import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';

import { formatAltitude } from '../../../domain/coordinates';
import { getDaylight } from '../../../domain/daylight';
import type { PositionFix } from '../../../domain/position';
import { formatClockTime } from '../../../domain/time-format';
import { useServices } from '../../../services/services-context';
import { Card } from '../../../ui/card';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatSunEvent, POLAR_LABELS, SUN_EVENT_LABELS } from './daylight-labels';

const SUN_EVENT_COUNT = 2;

interface FactRowProps {
  icon: IconComponent;
  title: string;
  detail: string;
}

function FactRow({ icon, title, detail }: FactRowProps): ReactElement {
  return (
    <Row gap={10} accessible>
      <Icon icon={icon} color="primary" />
      <Row isFlexible isSpread>
        <Text isStrong>{title}</Text>
        <Text color="textMuted">{detail}</Text>
      </Row>
    </Row>
  );
}

/** The next changes of daylight, and the altitude. */
export function SurroundingsCard({ fix, now }: { fix: PositionFix; now: number }): ReactElement {
  const { locale } = useServices();
  const { events, polarState } = getDaylight(fix, now);
  return (
    <Card>
      {polarState && <FactRow {...POLAR_LABELS[polarState]} />}
      {events.slice(0, SUN_EVENT_COUNT).map((event) => (
        <FactRow
          key={event.occursAt}
          icon={SUN_EVENT_LABELS[event.name].icon}
          title={formatSunEvent(event, now)}
          detail={formatClockTime(event.occursAt, locale.uses24HourClock())}
        />
      ))}
      {fix.altitudeMeters !== null && (
        <FactRow
          icon={Mountain}
          title="Altitude"
          detail={`about ${formatAltitude(fix.altitudeMeters)}`}
        />
      )}
    </Card>
  );
}
