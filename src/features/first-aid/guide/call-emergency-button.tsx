import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../ui/button';
import { useIsLargeText } from '../../../ui/theme';

/** Opens Contacts above the guide, so that going back keeps the scroll position. */
export function CallEmergencyButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  // Without the icon, the largest label fits on one line.
  const isLargeText = useIsLargeText();
  return (
    <Button
      label="Call emergency"
      icon={isLargeText ? undefined : Phone}
      variant="danger"
      style={style}
      onPress={() => router.navigate('/emergency-contacts')}
    />
  );
}
