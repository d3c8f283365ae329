import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { goBack } from '../../../common/screen/go-back';
import type { Trip } from '../../../domain/trips/trip';
import type { PhotoCapture } from '../photos/use-photo-capture';
import { openTripForm, openTripPlan } from '../trip-routes';
import { ActionMenu, type MenuAction } from './action-menu';
import type { TripActions } from './use-trip-actions';

interface TripOptionsMenuProps {
  trip: Trip;
  actions: TripActions;
  onClose: () => void;
}

export function TripOptionsMenu({ trip, actions, onClose }: TripOptionsMenuProps): ReactElement {
  async function deleteTrip(): Promise<void> {
    if (await actions.delete()) goBack();
  }

  const menuActions: MenuAction[] = [
    { label: 'Edit trip', icon: Pencil, tone: 'green', onPress: () => openTripForm(trip.id) },
    { label: 'Share trip plan', icon: Share, tone: 'blue', onPress: () => openTripPlan(trip.id) },
    trip.status === 'active'
      ? { label: 'End trip', icon: Flag, tone: 'amber', onPress: actions.end }
      : { label: 'Make active', icon: Route, tone: 'green', onPress: actions.activate },
    { label: 'Delete trip', icon: Trash, tone: 'red', onPress: deleteTrip },
  ];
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
