import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, useColors, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

/** Three tools share the width, so their labels grow less than the body's text. */
const LABEL_MAX_FONT_SCALE = 1.4;

interface ToolButtonProps {
  label: string;
  /** Shown in place of `label` with large text. */
  shortLabel: string;
  icon: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

function ToolButton(props: ToolButtonProps): ReactElement {
  const { label, shortLabel, icon, isDisabled, onPress } = props;
  const isLargeText = useIsLargeText();
  const colors = useColors();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tool, { backgroundColor: colors.primaryMuted }]}
    >
      <Icon icon={icon} color="primary" size={22} />
      <Text
        variant="caption"
        color="primary"
        isStrong
        isCentered
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {isLargeText ? shortLabel : label}
      </Text>
    </Touchable>
  );
}

interface EntryToolbarProps {
  isMicrophoneDenied: boolean;
  onAddNote: () => void;
  onRecordVoice: () => void;
  onAddPhoto: () => void;
}

export function EntryToolbar(props: EntryToolbarProps): ReactElement {
  const { isMicrophoneDenied } = props;
  return (
    <Row style={styles.toolbar}>
      <ToolButton label="Add note" shortLabel="Note" icon={Pencil} onPress={props.onAddNote} />
      <ToolButton
        label="Record voice"
        shortLabel="Voice"
        icon={isMicrophoneDenied ? MicOff : Mic}
        isDisabled={isMicrophoneDenied}
        onPress={props.onRecordVoice}
      />
      <ToolButton label="Add photo" shortLabel="Photo" icon={Camera} onPress={props.onAddPhoto} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignItems: 'stretch' },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 6,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
});
