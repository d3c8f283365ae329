import { router } from 'expo-router';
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
import { Icon, IconTile, type IconComponent } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListGroup, ListRow } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { formatSunEvent, POLAR_LABELS, SUN_EVENT_LABELS } from './daylight-labels';

interface Fact {
  icon: IconComponent;
  title: string;
}

function listFacts(fix: PositionFix, now: number): Fact[] {
  const { events, polarState } = getDaylight(fix, now);
  const [nextEvent] = events;
  const facts: Fact[] = [];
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

/** The SOS hub's summary. A tap opens My location, and asks for the permission on first use. */
export function LocationCard(): ReactElement {
  const { fix, now, status, notice, runAction } = useLocation();

  function openScreen(): void {
    router.navigate('/sos/location');
    if (status === 'requestable') runAction();
  }

  if (!fix) {
    return (
      <ListGroup>
        <ListRow
          title="My location"
          subtitle={status === 'requestable' ? 'GPS works without signal' : notice.title}
          leading={<IconTile icon={notice.icon} tone={notice.tone} />}
          onPress={openScreen}
        />
      </ListGroup>
    );
  }

  const label = `My location, ${formatCoordinates(fix)}, ${formatFixQuality(fix, now)}`;
  return (
    <TouchableCard label={label} onPress={openScreen}>
      <Row isSpread>
        <Row>
          <Icon icon={LocateFixed} color="primary" />
          <Text isStrong>My location</Text>
        </Row>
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
