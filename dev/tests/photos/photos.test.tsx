import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { Combination } from '../../../src/domain/combination';
import type { FakeServices } from '../../../src/testing/fakes/services';
import {
  buildPhoto,
  buildRecordWithPhotos,
} from '../../../src/testing/photoBuilders';
import { advanceClock, press, renderApp } from '../../../src/testing/renderApp';
import { createFakeServer, type FakeServer } from '../../fakeServer';
import type { Fault } from '../../fakeServer/faults';
import { createPhoneServices } from '../../fakeServer/testing';
import { FIXED_USER, OTHER_USER } from '../../fakeServer/users';

const POLL_INTERVAL_MS = 5000;

let server: FakeServer;
let record: Combination;

beforeEach(() => {
  server = createFakeServer({ catalogue: [] });
});

async function openRecord(openedRecord: Combination, faults: Fault[] = []) {
  record = openedRecord;
  server.seedData({ combinations: [record], faults });
  const services = await createPhoneServices(server, { user: FIXED_USER });
  services.links.getInitialUrl.mockResolvedValue(
    `wetside://combinations/${record.id}`,
  );
  await renderApp(services);
  await advanceClock(services, 1000);
  return services;
}

const openOwnRecord = (photoCount = 0) =>
  openRecord(buildRecordWithPhotos(FIXED_USER.id, photoCount));
const listServerPhotos = () => server.state.combinations.get(record.id)?.photos;

function setUploadFault(fault: Fault): void {
  server.setFaults([{ request: 'PUT /combinations', count: 1, ...fault }]);
}

async function choosePhoto(services: FakeServices, byteCount = 2_000_000) {
  const uri = 'file:///photo.jpeg';
  services.imagePicker.pickImage.mockResolvedValue({
    status: 'picked',
    image: {
      uri,
      byteCount,
      formPart: { uri, name: 'photo.jpeg', type: 'image/jpeg' },
    },
  });
  await press('Choose photo');
}

describe('the author', () => {
  test('sees a chosen photo in the gallery once it is processed', async () => {
    const services = await openOwnRecord();

    await choosePhoto(services);
    await advanceClock(services, POLL_INTERVAL_MS);

    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('sees processing end without live updates', async () => {
    const services = await openRecord(buildRecordWithPhotos(FIXED_USER.id, 0), [
      { request: 'GET /events', lose: 'request' },
    ]);
    await choosePhoto(services);
    expect(screen.getByText('Processing')).toBeOnTheScreen();

    await advanceClock(services, POLL_INTERVAL_MS + 1000);

    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('sees the progress of a slow upload', async () => {
    const services = await openOwnRecord();
    setUploadFault({ delayMs: 30_000, lose: 'request' });

    await choosePhoto(services);

    expect(
      screen.getByRole('progressbar', { name: 'Uploading, 50%' }),
    ).toBeOnTheScreen();
  });

  test('retries a failed upload without choosing the photo again', async () => {
    const services = await openOwnRecord();
    setUploadFault({ lose: 'request' });
    await choosePhoto(services);

    await press('Try again');

    expect(listServerPhotos()).toHaveLength(1);
  });

  test('is refused a photo that is too large before any upload', async () => {
    const services = await openOwnRecord();

    await choosePhoto(services, 12_000_001);

    expect(screen.getByText(/larger than 12 MB/)).toBeOnTheScreen();
    expect(server.requestLines.join()).not.toContain('/photos/');
  });

  test('is offered no retry for a file that the server refuses', async () => {
    const services = await openOwnRecord();
    setUploadFault({ error: { status: 422, code: 'corrupt_image' } });

    await choosePhoto(services);

    expect(screen.getByText(/This photo is damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('is told where to allow a denied camera', async () => {
    const { imagePicker } = await openOwnRecord();
    imagePicker.pickImage.mockResolvedValue({ status: 'denied' });

    await press('Take photo');

    expect(screen.getByText(/may not use the camera/)).toBeOnTheScreen();
  });

  test('cannot add a fifth photo', async () => {
    await openOwnRecord(4);

    expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull();
  });

  test('removes the viewed photo after a confirmation', async () => {
    await openOwnRecord(2);
    await press('Photo 2 of 2');
    await press('Remove photo');
    expect(listServerPhotos()).toHaveLength(2);

    await press('Remove');

    expect(listServerPhotos()).toEqual([record.photos?.[0]]);
  });

  test('confirms before a record is deleted with its photos', async () => {
    await openOwnRecord(1);
    await press('Delete');
    expect(server.state.combinations.get(record.id)?.deleted).toBe(false);

    await press('Delete with photos');

    expect(server.state.combinations.get(record.id)?.deleted).toBe(true);
  });

  test('is told about a photo that could not be processed', async () => {
    await openRecord({
      ...buildRecordWithPhotos(FIXED_USER.id, 0),
      photos: [buildPhoto({ status: 'failed' })],
    });

    expect(screen.getByText('Unreadable photo')).toBeOnTheScreen();
  });
});

describe('another member', () => {
  test('reports the viewed photo', async () => {
    await openRecord(buildRecordWithPhotos(OTHER_USER.id, 2));
    await press('Photo 2 of 2');
    await press('Report photo');

    await press('Offensive', 'radio');
    await press('Send report');

    expect([...server.state.reports.values()]).toMatchObject([
      { photoId: record.photos?.[1]?.id },
    ]);
  });

  test('gets a photo that failed offline after reconnecting', async () => {
    const { connectivity } = await openRecord(
      buildRecordWithPhotos(OTHER_USER.id, 1),
    );
    await act(async () => connectivity.setConnected(false));
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(screen.getByLabelText('Photo 1 of 1')).toHaveTextContent('Offline');

    await act(async () => connectivity.setConnected(true));

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain(
      record.photos?.[0]?.displayPath,
    );
  });
});
