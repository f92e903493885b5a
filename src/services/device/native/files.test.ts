import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  readFile: jest.fn(async () => 'film,developer'),
  stat: jest.fn(async () => ({ size: 5000 })),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(async () => [
    { uri: 'content://document/1', name: 'times.csv', size: 14 },
  ]),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///caches/a%20b/import' },
  ]),
  saveDocuments: jest.fn(async () => [{ error: null }]),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const BACKUP = {
  name: 'my backup.json',
  mimeType: 'application/json',
  text: '{}',
};

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  test('the name and size are known before the file is copied', async () => {
    expect(await files.pickFile()).toMatchObject({
      name: 'times.csv',
      byteCount: 14,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('a size that the provider does not report is taken from a copy', async () => {
    jest
      .mocked<() => Promise<unknown>>(pick)
      .mockResolvedValueOnce([{ uri: 'content://document/1', size: null }]);

    expect(await files.pickFile()).toMatchObject({ byteCount: 5000 });
  });

  test('the text is read from a temporary copy', async () => {
    const file = await files.pickFile();

    expect(await file?.readText()).toBe('film,developer');
    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://document/1', fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    expect(readFile).toHaveBeenCalledWith('file:///caches/a b/import', 'utf8');
    expect(unlink).toHaveBeenCalledWith('file:///caches/a b/import');
  });

  test('a failed copy is an error', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([
        { status: 'error', sourceUri: '', copyError: 'No space' },
      ]);
    const file = await files.pickFile();

    await expect(file?.readText()).rejects.toThrow('No space');
  });

  test('cancelling resolves to null', async () => {
    jest.mocked(pick).mockRejectedValueOnce(CANCELLATION);

    expect(await files.pickFile()).toBeNull();
  });

  test('any other picker error is rethrown', async () => {
    jest.mocked(pick).mockRejectedValueOnce(new Error('No activity'));

    await expect(files.pickFile()).rejects.toThrow('No activity');
  });
});

describe('saveFile', () => {
  test('the text is saved from a file in the cache directory', async () => {
    expect(await files.saveFile(BACKUP)).toBe(true);
    expect(writeFile).toHaveBeenCalledWith(
      '/caches/my backup.json',
      '{}',
      'utf8',
    );
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/my%20backup.json'],
      fileName: 'my backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('cancelling resolves to false and removes the temporary file', async () => {
    jest.mocked(saveDocuments).mockRejectedValueOnce(CANCELLATION);

    expect(await files.saveFile(BACKUP)).toBe(false);
    expect(unlink).toHaveBeenCalledWith('/caches/my backup.json');
  });

  test('a failed write to the destination is an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValueOnce([{ uri: '', name: null, error: 'No space' }]);

    await expect(files.saveFile(BACKUP)).rejects.toThrow('No space');
  });
});
