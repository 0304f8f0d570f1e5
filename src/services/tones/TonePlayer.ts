/** `start` and `stop` belong to the Pulse Check. */
export type Tone = 'start' | 'stop' | 'segment' | 'go' | 'recover';

export interface TonePlayer {
  playTone(tone: Tone): void;
}
