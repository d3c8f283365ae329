import InfinityIcon from 'lucide-react-native/icons/infinity';
import Magnet from 'lucide-react-native/icons/magnet';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../ui/banner';
import type { CompassStore } from './compass-store';
import { formatDeclination, type NorthReference } from './compass-text';

interface CompassStatusProps {
  compass: CompassStore;
  north: NorthReference;
}

/** The figure-8 message replaces a hint of the same height, so that the dial does not move. */
export function CompassStatus({ compass, north }: CompassStatusProps): ReactElement {
  const hasInterference = useStore(compass, (state) => state.hasInterference);
  if (hasInterference) {
    return <Banner tone="amber" icon={InfinityIcon} title="Move phone in a figure-8" isAlert />;
  }
  const hint =
    north.name === 'True north' ? formatDeclination(north.offsetDegrees) : 'Keep away from metal';
  return <Banner tone="neutral" icon={Magnet} title={hint} />;
}
