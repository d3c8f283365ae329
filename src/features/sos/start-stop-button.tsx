import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createDoubleTapFilter } from '../../domain/double-tap';
import { Button } from '../../ui/button';

interface StartStopButtonProps {
  isRunning: boolean;
  startLabel?: string;
  stopVariant?: 'signal' | 'secondary';
  isDisabled?: boolean;
  onStart: () => void;
  onStop: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One control for both actions, so that it keeps the screen reader's focus. */
export function StartStopButton(props: StartStopButtonProps): ReactElement {
  const { isRunning, startLabel = 'Start', stopVariant = 'signal' } = props;
  const [acceptPress] = useState(createDoubleTapFilter);

  function handlePress(): void {
    if (!acceptPress()) return;
    if (isRunning) props.onStop();
    else props.onStart();
  }

  return (
    <Button
      variant={isRunning ? stopVariant : 'signal'}
      label={isRunning ? 'Stop' : startLabel}
      icon={isRunning ? Square : Play}
      isDisabled={props.isDisabled}
      onPress={handlePress}
      style={props.style}
    />
  );
}
