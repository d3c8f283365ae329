import * as v from 'valibot';

import {
  arrangeRegionNumbers,
  EMERGENCY_SERVICES,
  type RegionNumbers,
} from '../domain/contacts/official-numbers';
import encodedNumbers from './emergency-numbers-by-region.json';
import { parseEntries } from './parse-entries';

/** Space-separated `service:number[?][:note]` entries, where `?` marks an unconfirmed service. */
const ENCODED_NUMBERS: Record<string, string | undefined> = encodedNumbers;
const ENTRY_PATTERN = /^([a-z]+):(\d{2,5})(\?)?(?::([a-z]+))?$/;
/** One number, such as 116 117, although The Gambia lists both of its groups. */
const EUROPEAN_HELPLINE_PATTERN = /^116 \d{3}$/;

const NOTES: Record<string, string | undefined> = {
  mobile: 'Mobile phones only',
  dated: 'Last listed in 2012',
  rega: 'Rega',
  valais: 'Air-Glaciers, Valais only',
  charged: 'Charged call',
  coastal: 'Coastal radio',
};

/** The numbers to list first for a region, where the default order by service would differ. */
const PREFERRED_NUMBERS: Record<string, string[] | undefined> = {
  AU: ['000'],
  BH: ['999'],
  CN: ['110', '119', '120', '122'],
  CR: ['911'],
  GB: ['999'],
  GG: ['999'],
  KE: ['999'],
  OM: ['9999'],
  QA: ['999'],
  ZA: ['112'],
};

const serviceNumberSchema = v.object({
  service: v.picklist(EMERGENCY_SERVICES),
  number: v.string(),
  isConfirmed: v.boolean(),
  note: v.nullable(v.string()),
});

/** A part that does not decode is `undefined`, which the schema rejects. */
function decodeEntry(entry: string): unknown {
  const [, service, number, unconfirmedMark, noteKey] = ENTRY_PATTERN.exec(entry) ?? [];
  return { service, number, isConfirmed: !unconfirmedMark, note: noteKey ? NOTES[noteKey] : null };
}

/** Decodes one region on demand. A region without data has no numbers. */
export function getRegionNumbers(regionCode: string): RegionNumbers {
  const entries = ENCODED_NUMBERS[regionCode]?.split(' ').map(decodeEntry) ?? [];
  return arrangeRegionNumbers(
    parseEntries(`emergency number of ${regionCode}`, serviceNumberSchema, entries),
    PREFERRED_NUMBERS[regionCode] ?? [],
  );
}

/** Whether `groups` are different official numbers of one region, as in "110 119". */
export function isEmergencyNumberList(groups: readonly string[]): boolean {
  if (new Set(groups).size < 2 || EUROPEAN_HELPLINE_PATTERN.test(groups.join(' '))) return false;
  return Object.values(encodedNumbers).some((entries) => {
    const numbers: string[] = entries.match(/\d+/g) ?? [];
    return groups.every((group) => numbers.includes(group));
  });
}
