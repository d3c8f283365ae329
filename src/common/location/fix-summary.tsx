import type { ReactElement } from 'react';

import { formatLatitude, formatLongitude } from '../../domain/coordinates';
import { formatFixQuality, isFixStale } from '../../domain/fix-quality';
import type { PositionFix } from '../../domain/position';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Wraps between latitude and longitude, never inside either. */
export function CoordinatesLine({ fix }: { fix: PositionFix }): ReactElement {
  return (
    <Row isWrapping gap={0} accessible style={{ columnGap: 6 }}>
      <Text variant="title">{formatLatitude(fix.latitude)},</Text>
      <Text variant="title">{formatLongitude(fix.longitude)}</Text>
    </Row>
  );
}

export function FixQuality({ fix, now }: { fix: PositionFix; now: number }): ReactElement {
  const isStale = isFixStale(fix, now);
  return (
    <Text variant="caption" color={isStale ? 'serious' : 'textMuted'} isStrong={isStale}>
      {formatFixQuality(fix, now)}
    </Text>
  );
}
