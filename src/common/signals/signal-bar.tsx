import Square from 'lucide-react-native/icons/square';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DARK_COLORS, RADIUS, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DOCK_MAX_FONT_SCALE, InstrumentButton } from './instrument';
import { SIGNAL_ICONS } from './signal-icons';
import { SignalNoticeRow } from './signal-notice-row';
import { selectRunningTools, type SignalTool } from './signal-state';
import { formatToolNames, selectNotice } from './signal-text';
import { useOpenSignalScreen } from './use-open-signal-screen';
import { useSignalActions } from './use-signal-actions';
import { useSignalAnnouncements } from './use-signal-announcements';
import { useSignalState } from './use-signal-state';

/** The tools that the enclosing screen has its own Stop for. The bar omits them. */
export const ScreenToolsContext = createContext<readonly SignalTool[]>([]);

interface RunningRowProps {
  tools: SignalTool[];
  mainTool: SignalTool;
}

function RunningRow({ tools, mainTool }: RunningRowProps): ReactElement {
  const { stopTools } = useSignalActions();
  const openSignalScreen = useOpenSignalScreen();
  const toolNames = formatToolNames(tools);
  return (
    <Row style={styles.runningRow}>
      <Touchable
        label={`${toolNames} on`}
        accessibilityHint="Opens the tool"
        onPress={() => openSignalScreen(mainTool)}
        style={styles.status}
      >
        <Icon icon={SIGNAL_ICONS[mainTool]} color="signal" />
        <Text
          variant="caption"
          color="onInstrument"
          isStrong
          maxFontSizeMultiplier={DOCK_MAX_FONT_SCALE}
        >
          {toolNames} on
        </Text>
      </Touchable>
      <InstrumentButton
        label="Stop"
        accessibilityLabel={`Stop ${toolNames.toLowerCase()}`}
        icon={Square}
        isFilled
        onPress={() => stopTools(tools)}
      />
    </Row>
  );
}

/** What is running, with Stop, and the current notice. It is part of every screen and sheet. */
export function SignalBar(): ReactElement | null {
  useSignalAnnouncements();
  const screenTools = use(ScreenToolsContext);
  const notice = useSignalState(selectNotice);
  const tools = useSignalState(selectRunningTools).filter((tool) => !screenTools.includes(tool));
  const [mainTool] = tools;
  if (!notice && !mainTool) return null;

  return (
    <Column style={styles.bar}>
      {notice && <SignalNoticeRow notice={notice} />}
      {notice && mainTool && <Column style={styles.divider} />}
      {mainTool && <RunningRow tools={tools} mainTool={mainTool} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
    backgroundColor: DARK_COLORS.instrument,
  },
  divider: { height: 1, backgroundColor: DARK_COLORS.border },
  runningRow: { paddingRight: 4 },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14 },
});
