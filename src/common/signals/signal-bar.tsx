export function SignalBar(): null {
  return null;
}
