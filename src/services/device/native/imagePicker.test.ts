import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({})),
  launchImageLibrary: jest.fn(async () => ({})),
}));

function pickFromLibrary(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);
  return imagePicker.pickImage('library');
}

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
] as const)(
  'a photo from the %s is downscaled and re-encoded',
  async (source, launchPicker) => {
    await imagePicker.pickImage(source);

    expect(launchPicker).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 2560,
      maxHeight: 2560,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
  },
);

test.each([
  ['image/heic', 'photo.jpeg', 'image/jpeg'],
  ['image/jpg', 'photo.jpeg', 'image/jpeg'],
  ['image/png', 'photo.png', 'image/png'],
])(
  'an asset reported as %s is uploaded as %s',
  async (reportedType, name, type) => {
    const uri = 'file:///cache/photo';

    expect(
      await pickFromLibrary({
        assets: [{ uri, type: reportedType, fileSize: 1234 }],
      }),
    ).toEqual({
      status: 'picked',
      image: { uri, byteCount: 1234, formPart: { uri, name, type } },
    });
  },
);

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('the response %j has the status %s', async (response, status) => {
  expect(await pickFromLibrary(response)).toEqual({ status });
});
