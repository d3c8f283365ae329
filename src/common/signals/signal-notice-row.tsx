import BatteryLow from 'lucide-react-native/icons/battery-low';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useStores } from '../stores-context';
import { DOCK_MAX_FONT_SCALE, InstrumentButton, MutedInstrumentText } from './instrument';
import type { SignalNoticeKind } from './signal-controller';
import { selectIsDistressRunning } from './signal-state';
import type { SignalNotice } from './signal-text';
import { useSignalActions } from './use-signal-actions';
import { useSignalState } from './use-signal-state';

/** An interruption shares its line with Restart, which leaves no room for an icon. */
const NOTICE_ICONS: Partial<Record<SignalNoticeKind, IconComponent>> = {
  torchFailure: FlashlightOff,
  whistleFailure: VolumeX,
  lowBattery: BatteryLow,
};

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
  const icon = isLargeText ? undefined : NOTICE_ICONS[notice.kind];
  const buttons = actions.map((action, index) => (
    <InstrumentButton key={action.label} {...action} isFilled={index === 0} />
  ));

  return (
    <Column style={styles.notice}>
      <Row gap={0}>
        <Row
          isFlexible
          gap={10}
          style={[styles.content, !areActionsInline && styles.multilineContent]}
        >
          {icon && <Icon icon={icon} color="signal" />}
          <Column isFlexible gap={1}>
            <Text
              variant={notice.message ? 'body' : 'caption'}
              color="onInstrument"
              isStrong
              maxFontSizeMultiplier={DOCK_MAX_FONT_SCALE}
            >
              {notice.title}
            </Text>
            {notice.message ? (
              <MutedInstrumentText maxFontSizeMultiplier={DOCK_MAX_FONT_SCALE}>
                {notice.message}
              </MutedInstrumentText>
            ) : null}
          </Column>
        </Row>
        {areActionsInline && buttons}
        <Touchable
          label="Dismiss notice"
          onPress={() => signals.dismissNotice(notice.kind)}
          style={[styles.dismiss, !areActionsInline && styles.topAligned]}
        >
          <Icon icon={X} color="onInstrument" />
        </Touchable>
      </Row>
      {!areActionsInline && buttons.length > 0 && (
        <Row isWrapping style={[styles.actions, icon && styles.indented]}>
          {buttons}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 14 },
  content: { paddingVertical: 8, paddingRight: 6 },
  multilineContent: { alignItems: 'flex-start', paddingTop: 12, paddingBottom: 6 },
  dismiss: { alignItems: 'center', justifyContent: 'center' },
  topAligned: { alignSelf: 'flex-start' },
  actions: { rowGap: 0, paddingBottom: 6 },
  indented: { paddingLeft: 30 },
});
