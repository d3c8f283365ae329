import type { ReactElement } from 'react';

import { formatDuration, formatStopwatch } from '../../domain/time-format';
import { useNow } from '../use-now';
import type { RunningTimer } from './running-timers';

const TICK_INTERVAL_MS = 500;

/** Text for a `Text` parent. A tick renders only this component. */
export function Stopwatch({ startedAt }: { startedAt: number }): ReactElement {
  return <>{formatStopwatch(useNow(TICK_INTERVAL_MS) - startedAt)}</>;
}

function Countdown({ startedAt, dueAt }: { startedAt: number; dueAt: number }): ReactElement {
  // The previous tick can precede a restart.
  const now = Math.max(useNow(TICK_INTERVAL_MS), startedAt);
  return <>{formatStopwatch(Math.ceil((dueAt - now) / 1000) * 1000)}</>;
}

/** With units, because a rescuer could read "19:00" beside a tourniquet as a time of day. */
function ElapsedMinutes({ startedAt }: { startedAt: number }): ReactElement {
  return <>{formatDuration(useNow(TICK_INTERVAL_MS) - startedAt)}</>;
}

export function TimerReading({ timer }: { timer: RunningTimer }): ReactElement {
  const { definition, startedAt, dueAt } = timer;
  if (dueAt === null) return <ElapsedMinutes startedAt={startedAt} />;
  if (definition.direction === 'up') return <Stopwatch startedAt={startedAt} />;
  return timer.isDue ? <>Time is up</> : <Countdown startedAt={startedAt} dueAt={dueAt} />;
}
