/** Splits a step into its first sentence, which is the action, and the rest. */
export function splitStepText(text: string): { action: string; explanation: string } {
  const separatorIndex = text.search(/(?<=[.!?]) /);
  if (separatorIndex === -1) return { action: text, explanation: '' };
  return { action: text.slice(0, separatorIndex), explanation: text.slice(separatorIndex + 1) };
}
