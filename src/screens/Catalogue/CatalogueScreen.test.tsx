import { screen } from '@testing-library/react-native';
import { searchCatalogue } from '../../testing/catalogueActions';
import { enterText, press, renderApp } from '../../testing/renderApp';

const countRows = (name: RegExp) =>
  screen.queryAllByRole('button', { name }).length;

it('is tagged "Offline" in airplane mode', async () => {
  await renderApp();
  await press('Browse catalogue');
  expect(screen.getByText('Offline')).toBeVisible();
});

it('shows three times per film until the film is expanded', async () => {
  await renderApp();
  await searchCatalogue('id11');
  expect(countRows(/^Ilford HP5 Plus, /)).toBe(3);
  await press(/^Show all \d+ times: Ilford HP5 Plus/);
  expect(countRows(/^Ilford HP5 Plus, /)).toBeGreaterThan(3);
});

it('starts with three common developers for a common film', async () => {
  await renderApp();
  await press('Catalogue');
  expect(
    screen
      .getAllByRole('button', { name: /^Ilford HP5 Plus, / })
      .map(row => row.props.accessibilityLabel.split(', ')[1]),
  ).toEqual(['D-76 stock', 'ID-11 stock', 'Rodinal 1+25']);
});

it('shows every time when one film matches', async () => {
  await renderApp();
  await searchCatalogue('hp5 id11');
  expect(countRows(/^Ilford HP5 Plus, /)).toBeGreaterThan(3);
});

it('searches the options of a long filter list', async () => {
  await renderApp();
  await searchCatalogue('');
  await press('Film');
  await enterText('Search this list', 'trix 320');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('offers only the options that have results', async () => {
  await renderApp();
  await searchCatalogue('portra');
  await press('Process');
  expect(screen.getByRole('radio', { name: /C-41/ })).toBeVisible();
  expect(screen.queryByRole('radio', { name: /B&W/ })).toBeNull();
});

it('offers to create a combination that it does not have', async () => {
  await renderApp();
  await searchCatalogue('hp5 caffenol');
  expect(
    screen.getByRole('button', { name: 'Create this combination' }),
  ).toBeVisible();
});
