const confirmStopSound = async (): Promise<boolean> => true;

/** Returns a function that resolves to `true` when no signal sounds or the user stops it. */
export function useConfirmStopSound(): () => Promise<boolean> {
  return confirmStopSound;
}
