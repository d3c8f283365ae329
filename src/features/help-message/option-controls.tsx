import type { ReactElement } from 'react';

import { SITUATIONS } from '../../domain/help-message/help-message';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { SegmentedControl } from '../../ui/segmented-control';
import type { HelpDraft } from './use-help-draft';

const SUBJECT_OPTIONS = [
  { value: 'self', label: 'I need help' },
  { value: 'companion', label: 'Someone with me' },
] as const;

export function OptionControls({ draft }: { draft: HelpDraft }): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Who needs help"
        options={SUBJECT_OPTIONS}
        value={draft.input.subject}
        onChange={draft.setSubject}
      />
      <ChipGroup role="group" label="Situation">
        {SITUATIONS.map((situation) => (
          <Chip
            key={situation}
            role="checkbox"
            label={situation}
            isSelected={draft.input.situations.includes(situation)}
            onPress={() => draft.toggleSituation(situation)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
