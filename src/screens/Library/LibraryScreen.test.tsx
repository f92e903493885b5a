import { screen } from '@testing-library/react-native';
import { buildCombination, buildStoredValues } from '../../testing/builders';
import { buildSavedEntry } from '../../testing/buildSavedEntry';
import { SEARCH_LABEL } from '../../testing/catalogueActions';
import { createFakeServices } from '../../testing/fakes/services';
import { enterText, press, renderApp } from '../../testing/renderApp';

async function renderLibrary(services = createFakeServices()) {
  await services.storage.setMany(
    buildStoredValues({
      combinations: [
        buildCombination(),
        buildCombination({ film: 'FP4 Plus', deleted: true }),
      ],
      entries: [
        buildSavedEntry(
          buildCombination({
            source: 'catalogue',
            manufacturer: 'Kodak',
            film: 'Tri-X 400',
            ei: 1600,
            developer: 'HC-110',
            dilution: '1+31',
          }),
        ),
      ],
    }),
  );
  await renderApp(services);
}

function listShownFilms(): string[] {
  return screen
    .queryAllByRole('button', { name: /, EI \d+, / })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

it('acceptance check 1: a fresh install shows "No combinations yet"', async () => {
  await renderApp();
  expect(screen.getByText('No combinations yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Browse catalogue' }),
  ).toBeVisible();
});

it('lists personal and saved records, newest first, without deleted ones', async () => {
  await renderLibrary();
  expect(listShownFilms()).toEqual(['Ilford HP5 Plus', 'Kodak Tri-X 400']);
});

it('lists its records while the catalogue is still loading', async () => {
  const services = createFakeServices();
  const { getMany } = services.storage;
  services.storage.getMany = keys =>
    keys.includes('catalogue/manifest') ? new Promise(() => {}) : getMany(keys);
  await renderLibrary(services);
  expect(listShownFilms()).toEqual(['Ilford HP5 Plus', 'Kodak Tri-X 400']);
});

it('tags a row with its source and its push', async () => {
  await renderLibrary();
  expect(
    screen.getByRole('button', { name: /Tri-X.*Catalogue, 35mm, Push \+2$/ }),
  ).toBeVisible();
});

it('searches by developer and dilution', async () => {
  await renderLibrary();
  await enterText(SEARCH_LABEL, 'hc110 b');
  expect(listShownFilms()).toEqual(['Kodak Tri-X 400']);
});

it.each([
  ['Source', /^Mine/],
  ['Film', /^Ilford HP5 Plus/],
  ['Developer', /^ID-11/],
  ['EI', /^EI 400/],
])('filters by %s', async (filterName, optionName) => {
  await renderLibrary();
  await press(filterName);
  await press(optionName, 'radio');
  expect(listShownFilms()).toEqual(['Ilford HP5 Plus']);
});

it('offers to drop the filters that hide a search result', async () => {
  await renderLibrary();
  await press('Source');
  await press(/^Mine/, 'radio');
  await enterText(SEARCH_LABEL, 'trix');
  await press('Search without filters');
  expect(listShownFilms()).toEqual(['Kodak Tri-X 400']);
});

it('repeats a search without results in the catalogue', async () => {
  await renderLibrary();
  await enterText(SEARCH_LABEL, 'rpx 25 d76');
  await press('Search the catalogue');
  expect(listShownFilms()).toEqual(['Rollei RPX 25']);
});
