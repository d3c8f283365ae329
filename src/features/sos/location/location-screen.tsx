import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocation, type CurrentLocation } from '../../../common/location/use-location';
import { DetailScreen } from '../../../common/screen/detail-screen';
import { useUsageEvent } from '../../../common/usage/use-usage-event';
import { useCopyText } from '../../../common/use-copy-text';
import { formatSmsCoordinates } from '../../../domain/coordinates';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { CoordinatesPanel } from './coordinates-panel';
import { FixWarning } from './fix-warning';
import { FormatList } from './format-list';
import { SurroundingsCard } from './surroundings-card';

function ScreenTitle(): ReactElement {
  return (
    <Text variant="largeTitle" role="heading">
      My location
    </Text>
  );
}

function MissingFixScreen({ location }: { location: CurrentLocation }): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { icon, tone, title, message, actionLabel } = location.notice;
  return (
    <DetailScreen
      footer={actionLabel && <Button label={actionLabel} onPress={location.runAction} />}
    >
      <ScreenTitle />
      <EmptyState
        image={!isLargeText && <IconTile icon={icon} tone={tone} size={88} isRound />}
        title={title}
        message={message}
      >
        {location.status === 'searching' && (
          <ActivityIndicator aria-label={title} color={colors.primary} size="large" />
        )}
      </EmptyState>
    </DetailScreen>
  );
}

export function LocationScreen(): ReactElement {
  useUsageEvent({ targetType: 'tool', targetId: 'location' });
  const location = useLocation();
  const copyText = useCopyText();
  const { fix, now } = location;
  if (!fix) return <MissingFixScreen location={location} />;

  return (
    <DetailScreen>
      <ScreenTitle />
      <CoordinatesPanel fix={fix} now={now} />
      <FixWarning location={location} />
      <Button
        label="Copy coordinates"
        icon={Copy}
        onPress={() => void copyText(formatSmsCoordinates(fix))}
      />
      <SurroundingsCard fix={fix} now={now} />
      <FormatList coordinates={fix} />
    </DetailScreen>
  );
}
