import Ambulance from 'lucide-react-native/icons/ambulance';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Car from 'lucide-react-native/icons/car';
import Flame from 'lucide-react-native/icons/flame';
import Helicopter from 'lucide-react-native/icons/helicopter';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDial } from '../../common/dialing/use-dial';
import type { Region } from '../../content/regions';
import type { EmergencyService, OfficialNumber } from '../../domain/contacts/official-numbers';
import { TouchableCard } from '../../ui/card';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';

const SERVICE_ICONS: Record<EmergencyService, IconComponent> = {
  general: Siren,
  ambulance: Ambulance,
  police: Shield,
  fire: Flame,
  mountain: MountainSnow,
  search: Binoculars,
  air: Helicopter,
  sea: LifeBuoy,
  traffic: Car,
};

interface OfficialNumberTileProps {
  officialNumber: OfficialNumber;
  region: Region;
  /** For a region that the user is probably not in. */
  isSubdued?: boolean;
}

export function OfficialNumberTile(props: OfficialNumberTileProps): ReactElement {
  const { number, service, label, note } = props.officialNumber;
  const colors = useColors();
  const dial = useDial();
  const recipient = `${label}, ${props.region.name}`;
  const cardProps = {
    label: [`Call ${number}`, recipient, note].filter(Boolean).join(', '),
    onPress: () => dial(number, recipient),
  };

  if (props.isSubdued) {
    return (
      <TouchableCard {...cardProps} background="surfaceMuted" style={styles.subduedTile}>
        <Text variant="heading">{number}</Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </TouchableCard>
    );
  }
  return (
    <TouchableCard {...cardProps} style={styles.tile}>
      <Row>
        <Column isFlexible gap={2}>
          <Icon icon={SERVICE_ICONS[service]} color="critical" />
          <Text variant="largeTitle">{number}</Text>
        </Column>
        <View style={[styles.callCircle, { backgroundColor: colors.danger }]}>
          <Icon icon={Phone} color="onDanger" />
        </View>
      </Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {note ? (
        <Text variant="small" color="textMuted">
          {note}
        </Text>
      ) : null}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: 12 },
  subduedTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingRight: 8,
    borderRadius: RADIUS.control,
  },
  callCircle: {
    width: 44,
    height: 44,
    marginTop: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
