import { useState } from 'react';

import { useBatteryLevel } from '../../common/battery/use-battery-level';
import { useLocation, type CurrentLocation } from '../../common/location/use-location';
import { useProfile } from '../../database/profile-hooks';
import { useActiveTrip } from '../../database/trip-hooks';
import {
  buildHelpMessage,
  type HelpMessageInput,
  type HelpOptions,
  type Situation,
} from '../../domain/help-message/help-message';
import {
  applyOptions,
  insertLocation,
  removeLocation,
  type MessageEdit,
} from '../../domain/help-message/message-edit';
import { DEFAULT_HELP_TEMPLATE } from '../../domain/profile';

export interface HelpDraft {
  input: HelpMessageInput;
  /** `null` while the message follows `input`. */
  edit: MessageEdit | null;
  text: string;
  location: CurrentLocation;
  isLocationOn: boolean;
  /** The last insertion of the location exceeded the length limit. */
  isInsertionRefused: boolean;
  setSubject(subject: HelpOptions['subject']): void;
  toggleSituation(situation: Situation): void;
  switchLocation(isOn: boolean): void;
  editText(text: string): void;
  insertCurrentLocation(): void;
  discardEdit(): void;
  /** `text`, with the current time unless the user has edited it. */
  getOutgoingText(): string;
}

type StoredDetails = Pick<
  HelpMessageInput,
  'template' | 'displayName' | 'medicalNotes' | 'tripTitle'
>;

/** The defaults serve while the database is opening or broken. */
function useStoredDetails(): StoredDetails {
  const profile = useProfile().data;
  const activeTrip = useActiveTrip().data;
  return {
    template: profile?.helpTemplate ?? DEFAULT_HELP_TEMPLATE,
    displayName: profile?.displayName ?? null,
    medicalNotes: profile?.medicalNotes ?? null,
    tripTitle: activeTrip?.title ?? null,
  };
}

export function useHelpDraft(): HelpDraft {
  const [options, setOptions] = useState<HelpOptions>({ subject: 'self', situations: [] });
  const [isLocationOn, setIsLocationOn] = useState(true);
  const [edit, setEdit] = useState<MessageEdit | null>(null);
  const [isInsertionRefused, setIsInsertionRefused] = useState(false);
  const location = useLocation(isLocationOn);
  const input: HelpMessageInput = {
    ...useStoredDetails(),
    ...options,
    fix: isLocationOn ? location.fix : null,
    batteryPercent: useBatteryLevel(),
    now: location.now,
  };

  function updateEdit(nextEdit: MessageEdit | null): void {
    setEdit(nextEdit);
    setIsInsertionRefused(false);
  }

  function updateOptions(changes: Partial<HelpOptions>): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    if (edit) updateEdit(applyOptions(edit, nextOptions) ?? edit);
  }

  function insertCurrentLocation(): void {
    if (!edit || !location.fix) return;
    const nextEdit = insertLocation(edit, location.fix, Date.now());
    if (nextEdit) updateEdit(nextEdit);
    else setIsInsertionRefused(true);
  }

  return {
    input,
    edit,
    text: edit?.text ?? buildHelpMessage(input),
    location,
    isLocationOn,
    isInsertionRefused,
    setSubject: (subject) => updateOptions({ subject }),
    toggleSituation(situation) {
      const { situations } = options;
      const others = situations.filter((selected) => selected !== situation);
      updateOptions({
        situations: situations.includes(situation) ? others : [...others, situation],
      });
    },
    switchLocation(isOn) {
      setIsLocationOn(isOn);
      if (isOn) insertCurrentLocation();
      else if (edit) updateEdit(removeLocation(edit));
    },
    editText(text) {
      const isUnchanged = text === buildHelpMessage(input);
      updateEdit(isUnchanged ? null : { text, source: edit?.source ?? input });
    },
    insertCurrentLocation,
    discardEdit: () => updateEdit(null),
    getOutgoingText: () => edit?.text ?? buildHelpMessage({ ...input, now: Date.now() }),
  };
}
