import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = { pause: jest.fn(), seekTo: jest.fn(), play: jest.fn() };
createAudioPlayer.mockReturnValue(player);

test('obeys silent mode and mixes with other audio', async () => {
  await createAudio().playSound('correct');

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }),
  );
});

test('stays silent, without rejecting, when the audio mode cannot be set', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session unavailable'));

  await createAudio().playSound('correct');

  expect(player.play).not.toHaveBeenCalled();
});
