import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { combinationRecord } from '../services/storage/personalRecords';
import { buildKey, decodeValue } from '../services/storage/recordType';
import { buildStoredValues, type StoredData } from './builders';
import { flushPromises } from './fakes/clock';
import { createFakeServices, type FakeServices } from './fakes/services';
import { enterText, press, renderApp } from './renderApp';

export async function renderAppWith(data: StoredData): Promise<FakeServices> {
  const services = createFakeServices();
  await services.storage.setMany(buildStoredValues(data));
  return renderApp(services);
}

/** `time` is minutes and seconds, such as `13:00`. */
export async function enterDuration(label: string, time: string) {
  const [minutes = '', seconds = ''] = time.split(':');
  await enterText(`${label}, minutes`, minutes);
  await enterText(`${label}, seconds`, seconds);
}

/** Opens a `PickerRow` and turns its iOS wheel to `value`. */
export async function pickValue(rowName: RegExp, value: string) {
  await press(rowName);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  await act(flushPromises);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
}

/** Opens a new editor from Library and fills the fields that have no default. */
export async function enterRecipe({
  film = 'HP5',
  ei = '400',
  developer = 'ID-11',
  dilution = '1+1',
  time = '13:00',
} = {}) {
  await press('New combination');
  await enterText('Film', film);
  await enterText('EI', ei);
  await enterText('Developer', developer);
  await enterText('Dilution', dilution);
  await enterDuration('Base time', time);
}

export function listStoredCombinations({ storage }: FakeServices) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(buildKey(combinationRecord, '')))
    .map(([, value]) => decodeValue(combinationRecord, value));
}
