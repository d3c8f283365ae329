export function EmergencyCallButton(): null {
  return null;
}
