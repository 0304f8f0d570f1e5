export type Tone = 'start' | 'stop';

export interface TonePlayer {
  playTone(tone: Tone): void;
}
