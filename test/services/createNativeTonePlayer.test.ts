import { createNativeTonePlayer } from '../../src/services/tones/createNativeTonePlayer';

const mockSetCategory = jest.fn();
const mockLoad = jest.fn();
const mockPlay = jest.fn();

jest.mock('react-native-sound', () => {
  return class MockSound {
    static MAIN_BUNDLE = '/bundle';
    private readonly path: string;

    static setCategory(category: string, mixWithOthers: boolean) {
      mockSetCategory(category, mixWithOthers);
    }

    constructor(fileName: string, basePath: string) {
      this.path = `${basePath}/${fileName}`;
      mockLoad(this.path);
    }

    play() {
      mockPlay(this.path);
    }
  };
});

beforeEach(() => {
  jest.clearAllMocks();
});

test("mixes with other apps' audio", () => {
  createNativeTonePlayer();

  expect(mockSetCategory).toHaveBeenCalledWith('Playback', true);
});

test('sets the audio category before it loads a sound', () => {
  createNativeTonePlayer();

  const firstLoadIndex = Math.min(...mockLoad.mock.invocationCallOrder);
  expect(mockSetCategory.mock.invocationCallOrder[0]).toBeLessThan(firstLoadIndex);
});

test('preloads every tone', () => {
  createNativeTonePlayer();

  expect(mockLoad.mock.calls).toEqual([
    ['/bundle/pulse_start.wav'],
    ['/bundle/pulse_stop.wav'],
    ['/bundle/segment_change.wav'],
    ['/bundle/interval_go.wav'],
    ['/bundle/interval_recover.wav'],
  ]);
});

test.each([
  ['start', '/bundle/pulse_start.wav'],
  ['stop', '/bundle/pulse_stop.wav'],
  ['segment', '/bundle/segment_change.wav'],
  ['go', '/bundle/interval_go.wav'],
  ['recover', '/bundle/interval_recover.wav'],
] as const)('plays the %s tone', (tone, expectedPath) => {
  createNativeTonePlayer().playTone(tone);

  expect(mockPlay.mock.calls).toEqual([[expectedPath]]);
});
