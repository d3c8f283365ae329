import { useFocusEffect } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';

import { useContacts } from '../../database/contact-hooks';
import { useProfile } from '../../database/profile-hooks';
import { hasProfileDetails } from '../../domain/contacts/profile-form-schema';
import type { PermissionName } from '../../services/permissions';
import { useServices } from '../../services/services-context';
import type { IconComponent } from '../../ui/icon';
import { usePreferences } from '../preferences/use-preferences';
import { selectIsRegionChosen } from '../region/region-selectors';

export interface PreparationTask {
  title: string;
  /** Why the task matters. */
  reason: string;
  icon: IconComponent;
  href: string;
  isDone: boolean;
}

/** Reads again on focus and on return from the system settings. It never prompts. */
function useIsPermissionGranted(name: PermissionName): boolean {
  const { appState, permissions } = useServices();
  const [isGranted, setIsGranted] = useState(false);
  useFocusEffect(
    useCallback(() => {
      async function readStatus(): Promise<void> {
        setIsGranted((await permissions.getStatus(name)) === 'granted');
      }
      void readStatus();
      return appState.subscribe(readStatus);
    }, [appState, name, permissions]),
  );
  return isGranted;
}

export function usePreparationTasks(): PreparationTask[] {
  const profile = useProfile().data;
  const hasContact = Boolean(useContacts().data?.length);
  const isRegionChosen = usePreferences(selectIsRegionChosen);
  // The torch needs the camera permission.
  const isCameraGranted = useIsPermissionGranted('camera');
  const isLocationGranted = useIsPermissionGranted('location');
  return [
    {
      title: 'Add name and medical notes',
      reason: 'They go into your help message',
      icon: IdCard,
      href: '/profile',
      isDone: profile !== undefined && hasProfileDetails(profile),
    },
    {
      title: 'Add a contact',
      reason: 'Call or text them in one tap',
      icon: UserPlus,
      href: '/contacts/new',
      isDone: hasContact,
    },
    {
      title: 'Choose your region',
      reason: 'See the right emergency numbers',
      icon: Globe,
      href: '/region',
      isDone: isRegionChosen,
    },
    {
      title: 'Try the flashlight',
      reason: 'It needs camera access. Allow it now',
      icon: Flashlight,
      href: '/sos',
      isDone: isCameraGranted,
    },
    {
      title: 'Try your location',
      reason: 'Allow GPS now, not when you are lost',
      icon: LocateFixed,
      href: '/sos/location',
      isDone: isLocationGranted,
    },
  ];
}
