import type { MotionSample } from '../domain/motion-sample';
import type { Unsubscribe } from './subscription';

export interface SensorService {
  /** `true` does not guarantee that a sample arrives. Never rejects. */
  hasCompassSensors(): Promise<boolean>;
  /** Delivers 5 to 25 samples a second, depending on the device. */
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}
