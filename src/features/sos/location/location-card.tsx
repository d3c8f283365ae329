import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';

import { CoordinatesLine, FixQuality } from '../../../common/location/fix-summary';
import { useLocation } from '../../../common/location/use-location';
import { formatAltitude, formatCoordinates } from '../../../domain/coordinates';
import { getDaylight } from '../../../domain/daylight';
import { formatFixQuality } from '../../../domain/fix-quality';
import type { PositionFix } from '../../../domain/position';
import { TouchableCard } from '../../../ui/card';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatSunEvent, POLAR_LABELS, SUN_EVENT_LABELS } from './daylight-labels';

interface FactProps {
  icon: IconComponent;
  title: string;
}

function listFacts(fix: PositionFix, now: number): FactProps[] {
  const { events, polarState } = getDaylight(fix, now);
  const [nextEvent] = events;
  const facts: FactProps[] = [];
  if (fix.altitudeMeters !== null) {
    facts.push({ icon: Mountain, title: formatAltitude(fix.altitudeMeters) });
  }
  if (nextEvent) {
    const { icon } = SUN_EVENT_LABELS[nextEvent.name];
    facts.push({ icon, title: formatSunEvent(nextEvent, now) });
  } else if (polarState) {
    facts.push(POLAR_LABELS[polarState]);
  }
  return facts;
}

function CardTitle(): ReactElement {
  return (
    <Row>
      <Icon icon={LocateFixed} color="primary" />
      <Text isStrong>My location</Text>
    </Row>
  );
}

/** The SOS hub's summary. A tap opens My location, and asks for the permission on first use. */
export function LocationCard(): ReactElement {
  const { fix, now, status, notice, runAction } = useLocation();

  function openScreen(): void {
    router.push('/sos/location');
    if (status === 'requestable') runAction();
  }

  if (!fix) {
    return (
      <TouchableCard label={`My location, ${notice.title}`} onPress={openScreen}>
        <Row isSpread>
          <CardTitle />
          <Icon icon={ChevronRight} />
        </Row>
        <Column gap={2}>
          <Text variant="heading">{notice.title}</Text>
          <Text variant="caption" color="textMuted">
            {notice.message}
          </Text>
        </Column>
      </TouchableCard>
    );
  }

  const label = `My location, ${formatCoordinates(fix)}, ${formatFixQuality(fix, now)}`;
  return (
    <TouchableCard label={label} onPress={openScreen}>
      <Row isSpread>
        <CardTitle />
        <FixQuality fix={fix} now={now} />
      </Row>
      <CoordinatesLine fix={fix} />
      <Row isWrapping gap={4} style={{ columnGap: 16 }}>
        {listFacts(fix, now).map(({ icon, title }) => (
          <Row key={title} gap={6} style={{ maxWidth: '100%' }}>
            <Icon icon={icon} size={17} />
            <Text variant="caption" color="textMuted">
              {title}
            </Text>
          </Row>
        ))}
      </Row>
    </TouchableCard>
  );
}
