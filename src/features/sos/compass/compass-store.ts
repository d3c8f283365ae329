import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GeomagneticField } from '../../../domain/compass/geomagnetic-model';
import { createHeadingFilter } from '../../../domain/compass/heading-filter';
import { createInterferenceDetector } from '../../../domain/compass/interference-detector';
import type { Services } from '../../../services/services';
import type { Unsubscribe } from '../../../services/subscription';

/** Also applies between samples: a frozen dial would look like a steady heading. */
const SAMPLE_TIMEOUT_MS = 3000;

interface CompassState {
  isAvailable: boolean;
  /** `null` until the sensors define a heading. It changes with every sample: select narrowly. */
  magneticHeadingDegrees: number | null;
  hasInterference: boolean;
}

export interface CompassStore extends StoreApi<CompassState> {
  /** Reads the sensors, in the foreground, until the returned function is called. */
  start(): () => void;
  /** The model's field at the user's position, which sharpens the interference check. */
  setExpectedField(field: GeomagneticField | null): void;
}

export function createCompassStore({ appState, sensors }: Services): CompassStore {
  const store = createStore<CompassState>(() => ({
    isAvailable: true,
    magneticHeadingDegrees: null,
    hasInterference: false,
  }));
  let expectedField: GeomagneticField | null = null;

  function markUnavailable(): void {
    store.setState({ isAvailable: false, magneticHeadingDegrees: null });
  }

  function subscribeToSamples(): Unsubscribe {
    const filter = createHeadingFilter();
    const detector = createInterferenceDetector();
    let timeoutTimer = setTimeout(markUnavailable, SAMPLE_TIMEOUT_MS);
    const unsubscribe = sensors.subscribe((sample) => {
      clearTimeout(timeoutTimer);
      timeoutTimer = setTimeout(markUnavailable, SAMPLE_TIMEOUT_MS);
      const reading = filter.update(sample);
      store.setState({
        isAvailable: true,
        magneticHeadingDegrees: reading.headingDegrees,
        hasInterference: detector.update(reading, expectedField),
      });
    });
    return () => {
      clearTimeout(timeoutTimer);
      unsubscribe();
    };
  }

  function start(): () => void {
    let isStarted = true;
    let hasSensors = false;
    let unsubscribeFromSamples: Unsubscribe | null = null;

    function updateSubscription(): void {
      unsubscribeFromSamples?.();
      const isNeeded = isStarted && hasSensors && appState.getVisibility() === 'foreground';
      unsubscribeFromSamples = isNeeded ? subscribeToSamples() : null;
    }

    store.setState({ magneticHeadingDegrees: null });
    const unsubscribeFromAppState = appState.subscribe(updateSubscription);
    void sensors.hasCompassSensors().then((isPresent) => {
      hasSensors = isPresent;
      if (isPresent) updateSubscription();
      else markUnavailable();
    });
    return () => {
      isStarted = false;
      unsubscribeFromAppState();
      updateSubscription();
    };
  }

  return {
    ...store,
    start,
    setExpectedField(field) {
      expectedField = field;
    },
  };
}
