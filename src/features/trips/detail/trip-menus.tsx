import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import type { Trip } from '../../../domain/trips/trip';
import { listAvailableActions } from '../../../domain/trips/trip-actions';
import type { PhotoCapture } from '../photos/use-photo-capture';
import { ActionMenu, type MenuAction } from './action-menu';
import type { TripActions } from './use-trip-actions';

interface TripOptionsMenuProps {
  trip: Trip;
  actions: TripActions;
  onClose: () => void;
}

export function TripOptionsMenu({ trip, actions, onClose }: TripOptionsMenuProps): ReactElement {
  const statusActions = listAvailableActions(trip).map((name) => actions[name]);
  const menuActions = [actions.edit, ...statusActions, actions.delete];
  return <ActionMenu title="Trip options" actions={menuActions} onClose={onClose} />;
}

interface PhotoMenuProps {
  capture: PhotoCapture;
  onClose: () => void;
}

export function PhotoMenu({ capture, onClose }: PhotoMenuProps): ReactElement {
  const menuActions: MenuAction[] = [
    { label: 'Take photo', icon: Camera, tone: 'blue', onPress: capture.takePhoto },
    { label: 'Pick from library', icon: Images, tone: 'blue', onPress: capture.pickPhotos },
  ];
  return <ActionMenu title="Add photo" actions={menuActions} onClose={onClose} />;
}
