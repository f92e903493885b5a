import { screen } from '@testing-library/react-native';
import type { CueKind } from '../../services/device/types';
import {
  enterDuration,
  enterRecipe,
  pickValue,
  renderAppWith,
} from '../../testing/editorActions';
import type { FakeServices } from '../../testing/fakes/services';
import { advanceClock, enterText, press } from '../../testing/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderAppWith({
    preferences: { closedTankNoticeSeen: true, notifyInBackground: false },
  });
});

/** Saves, runs for `seconds`, and returns when each kind of cue sounded. */
async function saveAndRun(seconds: number) {
  await press('Save');
  await press('Start timer');
  await press(/^Start ·/);
  const startMs = services.clock.getNowMs();
  await advanceClock(services, seconds * 1000);
  return (kind: CueKind) =>
    services.soundPlayer.played
      .filter(cue => cue.kind === kind)
      .map(cue => (cue.atMs - startMs) / 1000);
}

test('a one-hour semi-stand recipe cues at the start and at 30:00', async () => {
  await enterRecipe({ developer: 'Rodinal', dilution: '1+100', time: '60:00' });
  await press(/Time follows temperature/, 'switch');
  await press('Ilford');
  await press('New scheme');
  await press('Semi-stand');
  await press('Save');

  const listCueSeconds = await saveAndRun(3600);

  expect(listCueSeconds('agitationStart')).toEqual([0, 1800]);
  expect(listCueSeconds('agitationEnd')).toEqual([60, 1805]);
  expect(listCueSeconds('stepEnd')).toEqual([3600]);
});

test("Diafine's two baths each get 5 s of agitation every minute", async () => {
  await enterRecipe({ developer: 'Diafine', dilution: 'stock', time: '3:00' });
  await press(/Time follows temperature/, 'switch');
  await press('Ilford');
  await press(/^Diafine/, 'radio');
  await press(/^1\. Develop/);
  await enterText('Name', 'Bath A');
  await press(/^2\. Stop/);
  await pickValue(/^Type/, 'other');
  await enterText('Name', 'Bath B');
  await enterDuration('Time', '3:00');

  const listCueSeconds = await saveAndRun(360);

  // Bath B's first agitation starts with the cue that ends bath A.
  expect(listCueSeconds('agitationStart')).toEqual([0, 60, 120, 240, 300]);
  expect(listCueSeconds('agitationEnd')).toEqual([5, 65, 125, 185, 245, 305]);
  expect(listCueSeconds('stepEnd')).toEqual([180, 360]);
});

test("a nine-step E-6 process runs each bath with the bath's own agitation", async () => {
  await enterRecipe({ film: 'E100', developer: '', dilution: '' });
  await pickValue(/^Process/, 'e6');
  await press('Choose a kit');
  await press(/^Kodak E-6/);
  expect(screen.getByText('9 steps · 35:00 in all')).toBeOnTheScreen();

  const listCueSeconds = await saveAndRun(2100);

  expect(listCueSeconds('stepEnd')).toEqual([
    360, 480, 600, 960, 1080, 1440, 1680, 2040, 2100,
  ]);
  // The wash, then the reversal bath, which is agitated only at its start.
  expect(
    listCueSeconds('agitationEnd').filter(at => at > 360 && at < 600),
  ).toEqual([375, 398, 428, 458, 495]);
});
