import { fireEvent, screen } from '@testing-library/react-native';
import { buildCombination, buildStoredValues } from '../../testing/builders';
import { buildSavedEntry } from '../../testing/buildSavedEntry';
import { openCatalogueRecord } from '../../testing/catalogueActions';
import { createFakeServices } from '../../testing/fakes/services';
import { press, relaunchApp, renderApp } from '../../testing/renderApp';

const HP5_ROW = /HP5 Plus, ID-11 1\+1, EI 400/;

async function renderDetail(query = 'hp5 id11 1:1', rowName = HP5_ROW) {
  const services = await renderApp();
  await openCatalogueRecord(query, rowName);
  return services;
}

async function renderRetiredDetail() {
  const services = createFakeServices();
  const retired = buildCombination({
    source: 'catalogue',
    ratingAvg: 4.56,
    ratingCount: 12,
  });
  await services.storage.setMany(
    buildStoredValues({ entries: [buildSavedEntry(retired)] }),
  );
  await renderApp(services);
  await press(HP5_ROW);
}

describe('content', () => {
  it('tells published times from estimates in the chart', async () => {
    await renderDetail();
    expect(
      screen.getByLabelText(
        /20\s°C: 13:00, Published; 22\s°C: 11:05, Estimate/,
      ),
    ).toBeVisible();
  });

  it('gives a colour process no estimates', async () => {
    await renderDetail('portra 400 bellini', /Bellini/);
    expect(screen.getByText(/Use a listed temperature/)).toBeVisible();
    expect(screen.queryByText('Estimate')).toBeNull();
  });

  it('shows a published range in full', async () => {
    await renderDetail('fomapan 100 d76 stock', /Classic, D-76 stock, EI 100/);
    expect(screen.getByText('6:00–7:00')).toBeVisible();
  });

  it('shows the push against box speed', async () => {
    await renderDetail('hp5 1600 ddx', /EI 1600/);
    expect(screen.getByText('Push +2 from ISO 400')).toBeVisible();
  });

  it('shows the caution of a time', async () => {
    await renderDetail('delta 100 perceptol stock 25', /EI 25,/);
    expect(screen.getByText(/For accidental exposure only/)).toBeVisible();
  });

  it('says when the source states no agitation', async () => {
    await renderDetail('chs 100 hrx', /SPUR HRX/);
    expect(screen.getByText(/Not stated by the source/)).toBeVisible();
  });

  it('totals the default steps of a record without steps', async () => {
    await renderDetail();
    expect(screen.getByText('28:30')).toBeVisible();
  });

  it('names the developer in the toolbar after a scroll', async () => {
    await renderDetail();
    const countNames = () =>
      screen.queryAllByText('ID-11 1+1', { includeHiddenElements: true })
        .length;
    const countBeforeScroll = countNames();

    await fireEvent.scroll(screen.getByText('Time and temperature'), {
      nativeEvent: { contentOffset: { y: 200 } },
    });

    expect(countNames()).toBe(countBeforeScroll + 1);
  });

  it('cites the source document and its page', async () => {
    await renderDetail();
    expect(screen.getByText('HP5 Plus Technical Information')).toBeVisible();
    expect(screen.getByText('Ilford · 2018-11 · p. 3')).toBeVisible();
  });

  it('credits the project that transcribed a source', async () => {
    await renderDetail('chs 100 hrx', /SPUR HRX/);
    expect(screen.getByText(/Transcribed by/)).toBeVisible();
  });

  it('shows the average rating and the rating count', async () => {
    await renderRetiredDetail();
    expect(screen.getByText('4.6')).toBeVisible();
    expect(screen.getByText('12 ratings')).toBeVisible();
  });

  it('says that a saved record has left the catalogue', async () => {
    await renderRetiredDetail();
    expect(screen.getByText('No longer in the catalogue')).toBeVisible();
  });
});

describe('actions', () => {
  it('saves a record to Library for later launches', async () => {
    const services = await renderDetail();
    await press('Save to Library');
    await relaunchApp(services);
    expect(screen.getByRole('button', { name: HP5_ROW })).toBeVisible();
  });

  it('reports a save that failed', async () => {
    const services = await renderDetail();
    services.storage.faults.failWrites = true;
    await press('Save to Library');
    expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Save to Library' }),
    ).toBeVisible();
  });

  it('undoes the removal of the only copy of a record', async () => {
    await renderRetiredDetail();
    await press('Remove from Library');
    expect(screen.getByText(/not on your phone/)).toBeVisible();
    await press('Undo');
    expect(screen.getByText('No longer in the catalogue')).toBeVisible();
  });

  it('opens Timer setup with the record', async () => {
    await renderDetail();
    await press('Start timer');
    expect(screen.getByRole('button', { name: /Start.*28:30/ })).toBeVisible();
  });

  it('opens Timer setup at the temperature of a variation', async () => {
    await renderDetail('trix 1600 d76 stock', /Tri-X 400, .*Push \+2$/);
    await press(/^24\s°C/);
    expect(screen.getByRole('button', { name: /Start.*22:00/ })).toBeVisible();
  });
});
