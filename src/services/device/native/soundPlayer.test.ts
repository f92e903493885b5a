import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import { createSoundPlayer } from './soundPlayer';

const mockPlayers = new Map<
  string,
  Record<'setVolume' | 'play' | 'release', jest.Mock>
>();
/** How long the files of each sound take to load; `bell` has no files. */
const mockLoadDelaysMs: Record<string, number> = { chime: 20, beep: 0 };

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(
      (
        fileName: string,
        _basePath: string,
        onLoad: (error: object | null) => void,
      ) => {
        const player = {
          setVolume: jest.fn().mockReturnThis(),
          play: jest.fn(),
          release: jest.fn(),
        };
        mockPlayers.set(fileName, player);
        const delayMs = mockLoadDelaysMs[fileName.replace(/_.*/, '')];
        setTimeout(
          () => onLoad(delayMs === undefined ? { code: -1 } : null),
          delayMs,
        );
        return player;
      },
    ),
    { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() },
  ),
);

// The mocked files load through timeouts.
jest.useRealTimers();

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayers.clear();
});

test.each([
  ['android', true, 'Alarm'],
  ['android', false, 'Ambient'],
  ['ios', true, 'Playback'],
  ['ios', false, 'Ambient'],
] as const)(
  'on %s, alertInSilent %s selects the mixing category %s',
  async (platform, alertInSilent, expected) => {
    Platform.OS = platform;

    await createSoundPlayer().load('beep', alertInSilent);

    expect(Sound.setCategory).toHaveBeenCalledWith(expected, true);
  },
);

test('the category is set before the first file loads', async () => {
  await createSoundPlayer().load('beep', true);

  const [setCategoryOrder] = jest.mocked(Sound.setCategory).mock
    .invocationCallOrder;
  expect(setCategoryOrder).toBeLessThan(
    Math.min(...jest.mocked(Sound).mock.invocationCallOrder),
  );
});

test('every cue of the sound is loaded from the main bundle', async () => {
  await createSoundPlayer().load('beep', true);

  expect(
    jest
      .mocked(Sound)
      .mock.calls.map(([fileName, basePath]) => `${basePath}/${fileName}`),
  ).toEqual([
    '/bundle/beep_agitation_start.wav',
    '/bundle/beep_agitation_end.wav',
    '/bundle/beep_step_end.wav',
    '/bundle/beep_drain_warning.wav',
    '/bundle/beep_lead_in.wav',
    '/bundle/beep_inversion_tick.wav',
  ]);
});

test('a cue plays its own file at the given volume', async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.load('beep', true);

  soundPlayer.play('stepEnd', 0.8);

  expect(mockPlayers.get('beep_step_end.wav')?.setVolume).toHaveBeenCalledWith(
    0.8,
  );
  expect(mockPlayers.get('beep_step_end.wav')?.play).toHaveBeenCalledTimes(1);
});

test('loading another sound releases the previous players', async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.load('beep', true);

  await soundPlayer.load('chime', true);

  expect(mockPlayers.get('beep_step_end.wav')?.release).toHaveBeenCalledTimes(
    1,
  );
});

test('the sound requested last plays, even if an earlier one finishes loading later', async () => {
  const soundPlayer = createSoundPlayer();
  await Promise.all([
    soundPlayer.load('chime', true),
    soundPlayer.load('beep', true),
  ]);

  soundPlayer.play('leadIn', 1);

  expect(mockPlayers.get('beep_lead_in.wav')?.play).toHaveBeenCalledTimes(1);
});

test('the previous sound still plays after a failed load', async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.load('beep', true);
  await expect(soundPlayer.load('bell', true)).rejects.toThrow(
    'Cannot load bell_agitation_start.wav',
  );

  soundPlayer.play('leadIn', 1);

  expect(mockPlayers.get('beep_lead_in.wav')?.play).toHaveBeenCalledTimes(1);
});
