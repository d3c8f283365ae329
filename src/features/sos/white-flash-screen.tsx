import { useIsFocused } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../common/screen/go-back';
import {
  selectIsLit,
  type LightTool,
  type SignalState,
  type SignalTool,
} from '../../common/signals/signal-state';
import { useSignalActions } from '../../common/signals/use-signal-actions';
import { useSignalState } from '../../common/signals/use-signal-state';
import { useStores } from '../../common/stores-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DISTRESS_TOOLS } from './distress/use-distress-tool';
import { NightScreen } from './night-screen';

/** The tool that uses the screen as its light, or did until the user left the app. */
function selectScreenTool(state: SignalState): LightTool | null {
  const light = state.light ?? state.interruptedLight;
  return light?.output === 'screen' ? light.tool : null;
}

function FlashSurface(): ReactElement {
  const isLit = useSignalState((state) => state.light?.output === 'screen' && selectIsLit(state));
  return (
    <View
      accessible
      role="img"
      aria-label="White screen"
      style={[styles.surface, isLit && styles.litSurface]}
    />
  );
}

/** The screen and its light end together, whichever ends first. */
function useScreenLightLifetime(hasScreenLight: boolean): void {
  const { signals } = useStores();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !hasScreenLight) goBack();
  }, [isFocused, hasScreenLight]);

  useEffect(() => {
    if (!isFocused) return undefined;
    return () => {
      const tool = selectScreenTool(signals.store.getState());
      if (tool) signals.stopTools([tool]);
    };
  }, [isFocused, signals]);
}

export function WhiteFlashScreen(): ReactElement {
  const { stopTools } = useSignalActions();
  const tool = useSignalState(selectScreenTool);
  useScreenLightLifetime(tool !== null);
  const ownTools = tool ? [tool] : [];
  const tools: readonly SignalTool[] = tool === 'strobe' ? DISTRESS_TOOLS : ownTools;

  const footer = (
    <Column gap={10}>
      {tool !== 'flashlight' && (
        <Text variant="caption" color="textMuted" isCentered>
          Face the screen towards help
        </Text>
      )}
      <Button variant="signal" label="Stop" icon={Square} onPress={() => stopTools(tools)} />
    </Column>
  );
  return (
    <NightScreen tools={tools} footer={footer}>
      <FlashSurface />
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  litSurface: { backgroundColor: '#FFFFFF' },
});
