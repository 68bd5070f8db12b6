import { waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { playTimerAlert } from './timer-alert';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

const vibrateSpy = jest.spyOn(Vibration, 'vibrate');

function waitForPlayback(): Promise<void> {
  return waitFor(() => {
    expect(mockPlayer.play).toHaveBeenCalled();
  });
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('plays the chime from its start', async () => {
  playTimerAlert();
  await waitForPlayback();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
});

test('plays in silent mode without pausing other audio', async () => {
  playTimerAlert();
  await waitForPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
});

test('vibrates even when the audio session is refused', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));
  const warnSpy = jest.spyOn(console, 'warn').mockReturnValue();

  playTimerAlert();
  await waitFor(() => {
    expect(warnSpy).toHaveBeenCalled();
  });

  expect(vibrateSpy).toHaveBeenCalledTimes(1);
});
