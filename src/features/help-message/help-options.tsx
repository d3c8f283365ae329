import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SITUATIONS } from '../../domain/help-message/help-message';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import type { HelpDraft } from './use-help-draft';

const SUBJECT_OPTIONS = [
  { value: 'self', label: 'I need help' },
  { value: 'companion', label: 'Someone with me' },
] as const;

export function HelpOptions({ draft }: { draft: HelpDraft }): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Who needs help"
        options={SUBJECT_OPTIONS}
        value={draft.input.subject}
        onChange={draft.setSubject}
      />
      <Row isWrapping role="group" aria-label="Situation">
        {SITUATIONS.map((situation) => (
          <Column key={situation} style={styles.chip}>
            <Chip
              role="checkbox"
              label={situation}
              isSelected={draft.input.situations.includes(situation)}
              onPress={() => draft.toggleSituation(situation)}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
