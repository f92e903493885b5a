import type { Files, ImagePicker } from '../../../src/services/device/types';

function openFileDialog(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const previewFiles: Files = {
  async pickFile() {
    const file = await openFileDialog();
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readText: () => file.text(),
      }
    );
  },
  async saveFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    return true;
  },
};

export const previewImagePicker: ImagePicker = {
  async pickImage() {
    const file = await openFileDialog('image/jpeg,image/png');
    return file
      ? {
          status: 'picked',
          image: {
            uri: URL.createObjectURL(file),
            byteCount: file.size,
            formPart: file,
          },
        }
      : { status: 'cancelled' };
  },
};
