import type { SoundPlayer } from '../../services/audio';
import type { ReleaseRequest } from '../../services/display';
import type { Services } from '../../services/services';
import type { RunningTimer } from './running-timers';

interface TimerAlarm {
  /** Alerts once for each due timer, and keeps the screen awake until every timer has expired. */
  updateTimers(timers: readonly RunningTimer[], now: number): void;
  release(): void;
}

export function createTimerAlarm(services: Services): TimerAlarm {
  const alertedKeys = new Set<string>();
  let player: SoundPlayer | null = null;
  let releaseKeepAwake: ReleaseRequest | null = null;

  /** Each alert has a new player, because a call can leave an earlier one unusable. */
  function playAlert(): void {
    services.haptics.playEffect('alert');
    player?.release();
    player = services.audio.createSoundPlayer('timer-alert');
    void player.play();
  }

  function release(): void {
    releaseKeepAwake?.();
    releaseKeepAwake = null;
    player?.release();
    player = null;
  }

  return {
    release,
    updateTimers(timers, now) {
      if (timers.every((timer) => timer.expiresAt <= now)) return release();
      releaseKeepAwake ??= services.display.requestKeepAwake();

      const dueTimers = timers.filter(({ isDue, key }) => isDue && !alertedKeys.has(key));
      if (dueTimers.length === 0 || services.appState.getVisibility() === 'background') return;
      dueTimers.forEach(({ key }) => alertedKeys.add(key));
      playAlert();
    },
  };
}
