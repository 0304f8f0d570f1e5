import Sound from 'react-native-sound';
import type { Tone, TonePlayer } from './TonePlayer';

export function createNativeTonePlayer(): TonePlayer {
  // "Playback" ignores the iOS silent mode. The category must be set before a sound is loaded,
  // because loading activates the audio session, which by default stops other apps' music.
  const mixWithOthers = true;
  Sound.setCategory('Playback', mixWithOthers);

  // Preloaded, so that playback starts with the countdown.
  const sounds: Record<Tone, Sound> = {
    start: new Sound('pulse_start.wav', Sound.MAIN_BUNDLE),
    stop: new Sound('pulse_stop.wav', Sound.MAIN_BUNDLE),
    segment: new Sound('segment_change.wav', Sound.MAIN_BUNDLE),
    go: new Sound('interval_go.wav', Sound.MAIN_BUNDLE),
    recover: new Sound('interval_recover.wav', Sound.MAIN_BUNDLE),
  };

  return {
    playTone(tone) {
      sounds[tone].play();
    },
  };
}
