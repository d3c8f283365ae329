import type { SoundPlayer } from '../../services/audio';
import type { ReleaseRequest } from '../../services/display';
import type { Services } from '../../services/services';
import type { RunningTimer } from './running-timers';

interface TimerAlarm {
  /** Alerts once for each due timer, and keeps the screen awake until it is dismissed. */
  updateTimers(timers: readonly RunningTimer[]): void;
  release(): void;
}

export function createTimerAlarm(services: Services): TimerAlarm {
  const alertedKeys = new Set<string>();
  let player: SoundPlayer | null = null;
  let releaseKeepAwake: ReleaseRequest | null = null;

  function setKeepAwake(isRequired: boolean): void {
    if (isRequired) {
      releaseKeepAwake ??= services.display.requestKeepAwake();
      return;
    }
    releaseKeepAwake?.();
    releaseKeepAwake = null;
  }

  function release(): void {
    setKeepAwake(false);
    player?.release();
    player = null;
  }

  return {
    release,
    updateTimers(timers) {
      // A tourniquet's timer runs for hours and never alerts, so it lets the screen sleep.
      const alertingTimers = timers.filter((timer) => timer.dueAt !== null);
      if (alertingTimers.length === 0) return release();
      setKeepAwake(true);
      player ??= services.audio.createSoundPlayer('timer-alert');

      const dueTimers = alertingTimers.filter(({ isDue, key }) => isDue && !alertedKeys.has(key));
      if (dueTimers.length === 0 || services.appState.getVisibility() === 'background') return;
      dueTimers.forEach(({ key }) => alertedKeys.add(key));
      services.haptics.playEffect('alert');
      void player.play();
    },
  };
}
