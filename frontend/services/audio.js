import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

// Each call replaces the whole mode. Android pauses other apps' audio unless told to mix.
const AUDIO_MODE = {
  playsInSilentMode: false,
  interruptionMode: 'mixWithOthers',
  shouldPlayInBackground: false,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};

const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createAudio() {
  const players = {
    correct: createAudioPlayer(require('../assets/correct.wav'), PLAYER_OPTIONS),
    wrong: createAudioPlayer(require('../assets/wrong.wav'), PLAYER_OPTIONS),
  };
  let isModeSet = false;

  return {
    /** @param {'correct' | 'wrong'} soundName */
    async playSound(soundName) {
      try {
        if (!isModeSet) {
          await setAudioModeAsync(AUDIO_MODE);
          isModeSet = true;
        }
        const player = players[soundName];
        // Without the pause, seeking can restart playback on Android, bypassing silent mode.
        player.pause();
        await player.seekTo(0);
        player.play();
      } catch (error) {
        // The answer box shows the same feedback, so the test continues without sound.
        console.warn(`Playback of sound "${soundName}" failed`, error);
      }
    },
  };
}
