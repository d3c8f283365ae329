import * as v from 'valibot';

/** Returns the valid entries. A malformed entry is logged and skipped. */
export function parseEntries<Entry>(
  entryType: string,
  schema: v.GenericSchema<unknown, Entry>,
  inputs: readonly unknown[],
): Entry[] {
  return inputs.flatMap((input, index) => {
    const result = v.safeParse(schema, input);
    if (result.success) return [result.output];
    console.error(
      `Skipped malformed ${entryType} at index ${index}:\n${v.summarize(result.issues)}`,
    );
    return [];
  });
}
