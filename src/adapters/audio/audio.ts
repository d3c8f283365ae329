import type { AudioService } from '../../services/audio';
import { createClipPlayer } from './clip-player';
import { type RecordingDependencies, startRecording } from './recording';
import { createSoundPlayer } from './sound-player';

export function createAudioService(dependencies: RecordingDependencies): AudioService {
  const { session } = dependencies;

  return {
    startRecording: (options) => startRecording(options, dependencies),
    createClipPlayer: (uri, onStatus) => createClipPlayer(uri, onStatus, session),
    createSoundPlayer: (name) => createSoundPlayer(name, session),
  };
}
