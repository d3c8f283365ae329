/** In display order. */
export const EMERGENCY_SERVICES = [
  'general',
  'ambulance',
  'police',
  'fire',
  'mountain',
  'search',
  'air',
  'sea',
  'traffic',
] as const;

export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

/** Many mobile networks route this number to the local emergency service. */
export const FALLBACK_EMERGENCY_NUMBER = '112';

const SERVICE_NAMES: Record<EmergencyService, string> = {
  general: 'all emergencies',
  ambulance: 'ambulance',
  police: 'police',
  fire: 'fire',
  mountain: 'mountain rescue',
  search: 'search and rescue',
  air: 'air rescue',
  sea: 'sea rescue',
  traffic: 'traffic accident',
};

/** One service of a region, as the sources list it. */
interface ServiceNumber {
  service: EmergencyService;
  number: string;
  /** Two sources agree on the service as well as on the number. */
  isConfirmed: boolean;
  note: string | null;
}

/** One number to dial, with every service that answers it. */
export interface OfficialNumber {
  number: string;
  /** The first service in `label`. */
  service: EmergencyService;
  label: string;
  note: string | null;
}

export interface RegionNumbers {
  officialNumbers: OfficialNumber[];
  /** The number to call for a casualty; `null` without a general or an ambulance number. */
  medicalNumber: string | null;
}

function sortServiceNumbers(
  serviceNumbers: readonly ServiceNumber[],
  preferredNumbers: readonly string[],
): ServiceNumber[] {
  function getPreferenceRank({ number }: ServiceNumber): number {
    const index = preferredNumbers.indexOf(number);
    return index === -1 ? preferredNumbers.length : index;
  }
  return [...serviceNumbers].sort(
    (a, b) =>
      getPreferenceRank(a) - getPreferenceRank(b) ||
      EMERGENCY_SERVICES.indexOf(a.service) - EMERGENCY_SERVICES.indexOf(b.service) ||
      Number(b.isConfirmed) - Number(a.isConfirmed),
  );
}

function mergeByNumber(serviceNumbers: readonly ServiceNumber[]): OfficialNumber[] {
  const firstEntries = serviceNumbers.filter(
    (entry) => entry === serviceNumbers.find(({ number }) => number === entry.number),
  );
  return firstEntries.map(({ number, service }) => {
    const entries = serviceNumbers.filter((entry) => entry.number === number);
    const names = entries.map((entry) => SERVICE_NAMES[entry.service]).join(', ');
    return {
      number,
      service,
      label: names.charAt(0).toUpperCase() + names.slice(1),
      note: entries.find((entry) => entry.note !== null)?.note ?? null,
    };
  });
}

/** An unconfirmed or restricted general number yields to a confirmed ambulance number. */
function selectMedicalNumber(
  sortedNumbers: readonly ServiceNumber[],
  preferredNumbers: readonly string[],
): string | null {
  const candidates = sortedNumbers.filter(
    ({ service }) => service === 'general' || service === 'ambulance',
  );
  const reliableCandidate = candidates.find(
    ({ number, isConfirmed, note }) =>
      preferredNumbers.includes(number) || (isConfirmed && note === null),
  );
  return (reliableCandidate ?? candidates[0])?.number ?? null;
}

/** Orders by `preferredNumbers`, then by service, then confirmed before unconfirmed. */
export function arrangeRegionNumbers(
  serviceNumbers: readonly ServiceNumber[],
  preferredNumbers: readonly string[],
): RegionNumbers {
  const sortedNumbers = sortServiceNumbers(serviceNumbers, preferredNumbers);
  return {
    officialNumbers: mergeByNumber(sortedNumbers),
    medicalNumber: selectMedicalNumber(sortedNumbers, preferredNumbers),
  };
}
