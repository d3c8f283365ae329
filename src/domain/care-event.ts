export const CARE_EVENT_KINDS = [
  'cprStarted',
  'tourniquetApplied',
  'adrenalineGiven',
  'bite',
  'symptomsBegan',
  'conditionChecked',
] as const;

export type CareEventKind = (typeof CARE_EVENT_KINDS)[number];

export const CARE_EVENT_LABELS: Record<CareEventKind, string> = {
  cprStarted: 'CPR started',
  tourniquetApplied: 'Tourniquet applied',
  adrenalineGiven: 'Adrenaline given',
  bite: 'Bite or sting',
  symptomsBegan: 'Symptoms began',
  conditionChecked: 'Condition checked',
};

export interface CareEvent {
  id: string;
  kind: CareEventKind;
  /** The guide in which the event was recorded. */
  guideId: string | null;
  occurredAt: number;
}
