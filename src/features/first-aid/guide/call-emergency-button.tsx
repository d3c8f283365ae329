import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../ui/button';

/** Opens Contacts above the guide, so that going back keeps the scroll position. */
export function CallEmergencyButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Button
      label="Call emergency"
      icon={Phone}
      variant="danger"
      style={style}
      onPress={() => router.push('/emergency-contacts')}
    />
  );
}
