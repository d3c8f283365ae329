import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme';
import { useStores } from '../stores-context';
import type { SignalNoticeKind } from './signal-controller';
import { selectIsDistressRunning } from './signal-state';
import type { SignalNotice } from './signal-text';
import { useSignalActions } from './use-signal-actions';
import { useSignalState } from './use-signal-state';

/** The bar does not scroll, so its text grows less than the body's. */
export const BAR_MAX_FONT_SCALE = 1.3;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

/** The main action comes first. */
function useNoticeActions(kind: SignalNoticeKind): NoticeAction[] {
  const { signals } = useStores();
  const { permissions } = useServices();
  const { startLight, startWhistle, restartInterrupted } = useSignalActions();
  const torchFailure = useSignalState((state) => state.torchFailure);
  const isDistressRunning = useSignalState(selectIsDistressRunning);

  function openSettings(): void {
    // The notice would be wrong on return, once the permission is granted.
    signals.dismissNotice('torchFailure');
    void permissions.openAppSettings();
  }

  if (torchFailure) {
    const { tool, reason } = torchFailure;
    return [
      { label: 'Use screen', onPress: () => startLight(tool, 'screen') },
      reason === 'permissionDenied'
        ? { label: 'Settings', onPress: openSettings }
        : { label: 'Try again', onPress: () => startLight(tool) },
    ];
  }
  if (kind === 'whistleFailure') return [{ label: 'Try again', onPress: startWhistle }];
  if (kind === 'interruption') return [{ label: 'Restart', onPress: restartInterrupted }];
  if (!isDistressRunning) return [];
  return [
    { label: 'Save battery', onPress: () => signals.updateDistress({ isBatterySaving: true }) },
  ];
}

export function SignalNoticeRow({ notice }: { notice: SignalNotice }): ReactElement {
  const { signals } = useStores();
  const isLargeText = useIsLargeText();
  const actions = useNoticeActions(notice.kind);
  const areActionsInline = !notice.message && !isLargeText;
  const buttons = actions.map((action, index) => (
    <Button key={action.label} {...action} variant={index === 0 ? 'signal' : 'plain'} isCompact />
  ));
  const textProps = { variant: 'caption', maxFontSizeMultiplier: BAR_MAX_FONT_SCALE } as const;

  return (
    <Column gap={2} style={styles.notice}>
      <Row gap={0}>
        <Column isFlexible gap={1} style={styles.texts}>
          <Text {...textProps} color="signal" isStrong>
            {notice.title}
          </Text>
          {notice.message ? <Text {...textProps}>{notice.message}</Text> : null}
        </Column>
        {areActionsInline && buttons}
        <IconButton
          icon={X}
          label="Dismiss notice"
          onPress={() => signals.dismissNotice(notice.kind)}
        />
      </Row>
      {!areActionsInline && buttons.length > 0 && (
        <Row isWrapping gap={14} style={styles.actions}>
          {buttons}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 3, paddingLeft: 14 },
  texts: { paddingVertical: 7, paddingRight: 8 },
  actions: { paddingRight: 8, paddingBottom: 9 },
});
