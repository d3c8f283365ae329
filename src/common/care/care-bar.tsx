export function CareBar(): null {
  return null;
}
