import { toCalendarDate } from './calendar-date';

const MINUTE_MS = 60_000;

export const PHOTOS_PER_ROW = 3;
/** Photos further apart than this each show their own time. */
const MAX_PHOTO_ROW_SPAN_MS = 10 * MINUTE_MS;

interface BaseItem {
  id: string;
  occurredAt: number;
  /** Of the time zone that the phone was in at `occurredAt`. */
  utcOffsetMinutes: number;
}

/** An item to store. The repository adds the offset. */
export type NewItem<Item extends BaseItem> = Omit<Item, 'utcOffsetMinutes'>;

export interface NoteItem extends BaseItem {
  kind: 'text';
  text: string;
}

export interface VoiceItem extends BaseItem {
  kind: 'voice';
  filePath: string;
  durationSec: number;
  /** The recorded loudness of each waveform bar, from 0 to 100. */
  levels: number[];
}

export interface PhotoItem extends BaseItem {
  kind: 'photo';
  filePath: string;
}

export interface UsageItem extends BaseItem {
  kind: 'usage';
  targetType: string;
  targetId: string;
}

export interface CareItem extends BaseItem {
  kind: 'care';
  careKind: string;
}

export type TimelineItem = NoteItem | VoiceItem | PhotoItem | UsageItem | CareItem;

export interface TimelineRow {
  /** The newest item of the row. */
  item: TimelineItem;
  /** The row's photos, `item` included. Empty for every other kind. */
  photos: PhotoItem[];
  calendarDate: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/**
 * For display only: the instant at which the phone's clock reads what it read when `item` occurred.
 * An item therefore keeps its date and time after the device's time zone changes.
 */
export function getRecordedClockTime({ occurredAt, utcOffsetMinutes }: BaseItem): number {
  const clock = new Date(occurredAt + utcOffsetMinutes * MINUTE_MS);
  return new Date(
    clock.getUTCFullYear(),
    clock.getUTCMonth(),
    clock.getUTCDate(),
    clock.getUTCHours(),
    clock.getUTCMinutes(),
  ).getTime();
}

function canAppendPhoto(row: TimelineRow, photo: PhotoItem): boolean {
  return (
    row.item.kind === 'photo' &&
    row.photos.length < PHOTOS_PER_ROW &&
    row.item.occurredAt - photo.occurredAt <= MAX_PHOTO_ROW_SPAN_MS
  );
}

/** Groups `items`, which are newest first, by recorded day, and adjacent photos into grid rows. */
export function groupTimeline(items: readonly TimelineItem[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const item of items) {
    const calendarDate = toCalendarDate(getRecordedClockTime(item));
    const previousRow = rows[rows.length - 1];
    const isSameDay = previousRow?.calendarDate === calendarDate;
    if (isSameDay && item.kind === 'photo' && canAppendPhoto(previousRow, item)) {
      previousRow.photos.push(item);
      continue;
    }
    if (isSameDay) previousRow.isLastOfDay = false;
    const photos = item.kind === 'photo' ? [item] : [];
    rows.push({ item, photos, calendarDate, isFirstOfDay: !isSameDay, isLastOfDay: true });
  }
  return rows;
}
