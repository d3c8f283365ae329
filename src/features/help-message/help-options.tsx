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

/** On a narrow screen the chips wrap two and two, never three and one. */
const SITUATION_PAIRS = [SITUATIONS.slice(0, 2), SITUATIONS.slice(2)];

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
        {SITUATION_PAIRS.map((pair) => (
          <Row key={pair[0]} isWrapping style={styles.growing}>
            {pair.map((situation) => (
              <Column key={situation} style={styles.growing}>
                <Chip
                  role="checkbox"
                  label={situation}
                  isSelected={draft.input.situations.includes(situation)}
                  onPress={() => draft.toggleSituation(situation)}
                />
              </Column>
            ))}
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
