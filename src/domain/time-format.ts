const MINUTE_MS = 60_000;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Local time: `17:05`, or `5:05 pm`. */
export function formatClockTime(epochMs: number, uses24HourClock: boolean): string {
  const date = new Date(epochMs);
  const hours = date.getHours();
  const minutes = padTwoDigits(date.getMinutes());
  if (uses24HourClock) return `${padTwoDigits(hours)}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}

/** `4:07`, or `1:04:07` from one hour. */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `45 min`, `2 h`, or `1 h 20 min`, rounded down. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `just now` under one minute, otherwise `12 min ago`. */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
