import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

// Three pulses. iOS reads the intervals between fixed 400 ms pulses, whereas Android alternates
// between the durations of a pause and a pulse.
const VIBRATION_PATTERN_MS = Platform.select({
  ios: [0, 700, 700],
  default: [0, 400, 300, 400, 300, 400],
});

let chimePlayer: AudioPlayer | undefined;

async function playChime(): Promise<void> {
  // duckOthers lowers the volume of another app's music during the chime without pausing it.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  chimePlayer ??= createAudioPlayer(require('@assets/sounds/timer-chime.wav') as number);
  // A player stays at the end of its source after playback.
  await chimePlayer.seekTo(0);
  chimePlayer.play();
}

export function playTimerAlert(): void {
  Vibration.vibrate(VIBRATION_PATTERN_MS);
  // iOS can refuse the audio session, for example during a call. The vibration is then the alert.
  playChime().catch((error: unknown) => {
    console.warn('playChime failed', error);
  });
}
