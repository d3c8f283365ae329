import Square from 'lucide-react-native/icons/square';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DARK_COLORS, RADIUS, SCREEN_MARGIN } from '../../ui/theme';
import { DarkTheme } from '../../ui/theme-provider';
import { Touchable } from '../../ui/touchable';
import { SIGNAL_ICONS } from './signal-icons';
import { BAR_MAX_FONT_SCALE, SignalNoticeRow } from './signal-notice-row';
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
  /** A second line. */
  warning: string | null;
}

function RunningRow({ tools, mainTool, warning }: RunningRowProps): ReactElement {
  const { stopTools } = useSignalActions();
  const openSignalScreen = useOpenSignalScreen();
  const isScreenLight = useSignalState((state) => state.light?.output === 'screen');
  const toolNames = formatToolNames(tools);
  return (
    <Row style={styles.runningRow}>
      <Touchable
        label={warning ? `${toolNames} on. ${warning}` : `${toolNames} on`}
        accessibilityHint="Opens the tool"
        onPress={() => openSignalScreen(isScreenLight ? 'whiteFlash' : mainTool)}
        style={styles.status}
      >
        <Icon icon={SIGNAL_ICONS[mainTool]} color="signal" />
        <Column isFlexible>
          <Text variant="caption" isStrong maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {toolNames} on
          </Text>
          {warning ? (
            <Text variant="caption" color="signal" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {warning}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      <Button
        variant="signal"
        isCompact
        label="Stop"
        accessibilityLabel={`Stop ${toolNames.toLowerCase()}`}
        icon={Square}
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

  // The battery advice would cover first aid steps, so only the tool's own screen shows it whole.
  const warning = mainTool && notice?.kind === 'lowBattery' ? notice.title : null;
  const hasNoticeRow = notice !== null && warning === null;
  return (
    <DarkTheme>
      <Column style={styles.bar}>
        {hasNoticeRow && <SignalNoticeRow notice={notice} />}
        {hasNoticeRow && mainTool && <Column style={styles.divider} />}
        {mainTool && <RunningRow tools={tools} mainTool={mainTool} warning={warning} />}
      </Column>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
    backgroundColor: DARK_COLORS.instrument,
  },
  divider: { height: 1, backgroundColor: DARK_COLORS.border },
  runningRow: { padding: 3 },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 11 },
});
