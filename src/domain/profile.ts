export const MAX_DISPLAY_NAME_CHARACTERS = 60;
export const MAX_MEDICAL_NOTES_CHARACTERS = 1000;

/** Serves when the database is unavailable. Migration 1 seeds the same text. */
export const DEFAULT_HELP_TEMPLATE =
  "EMERGENCY: {name} needs help. Trip: {activeTrip or 'none'}. Time: {local time}. Notes: {medicalNotes}. Please contact local emergency services.";

export interface ProfileInput {
  displayName: string | null;
  medicalNotes: string | null;
}

export interface Profile extends ProfileInput {
  helpTemplate: string;
}
