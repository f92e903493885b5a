import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { ImagePicker } from '../types';

const MAX_SIDE_PIXELS = 2560;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // Below 1, both platforms re-encode HEIC as JPEG, whatever the image's size.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      return {
        status: response.errorCode === 'permission' ? 'denied' : 'unavailable',
      };
    }
    // After re-encoding to JPEG, Android still reports the original's type.
    const format = asset.type === 'image/png' ? 'png' : 'jpeg';
    return {
      status: 'picked',
      image: {
        uri: asset.uri,
        byteCount: asset.fileSize ?? 0,
        formPart: {
          uri: asset.uri,
          name: `photo.${format}`,
          type: `image/${format}`,
        },
      },
    };
  },
};
