import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';

const COLLAPSED_LINE_COUNT = 3;
/** About four lines on a wide phone, so that collapsing always hides some text. */
const MAX_SHORT_NOTES_LENGTH = 220;

/** Long notes start collapsed, because they would push the newest log entries off the screen. */
export function TripNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lineCount = notes.split('\n').length;
  if (notes.length <= MAX_SHORT_NOTES_LENGTH && lineCount <= COLLAPSED_LINE_COUNT + 1) {
    return <Text selectable>{notes}</Text>;
  }
  return (
    <>
      {/* Android does not truncate selectable text. */}
      <Text selectable={isExpanded} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {notes}
      </Text>
      <Button
        label={isExpanded ? 'Show less' : 'Show all notes'}
        variant="plain"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -8 },
});
