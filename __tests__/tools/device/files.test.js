import { Directory, File, Paths } from 'expo-file-system';

import { files } from '../../../tools/device/files';
import { fileTransfers } from '../../../tools/device/fileTransfers';
import { getAccountPaths } from '../../../tools/domain/accountPaths';

// expo-file-system's JavaScript runs here on the in-memory native module that the package ships.

const FILE_URL = 'https://api.example.test/captures/1/file';
const PATH = 'account/captures/1.jpg';

const writeCameraFile = (content) => {
  const file = new File(Paths.cache, 'Camera', `${content}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
};

const readDocument = (path) => new File(files.getUri(path)).text();

const listTransferFiles = () => new Directory(Paths.cache, 'Transfers').list();

beforeEach(() =>
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete()),
);
afterEach(() => jest.restoreAllMocks());

describe('files', () => {
  it('moves a camera file into a new documents subdirectory', async () => {
    await files.moveFile(writeCameraFile('photo'), PATH);

    expect(await readDocument(PATH)).toBe('photo');
    expect(await files.listCameraCache()).toEqual([]);
  });

  it('refuses to overwrite a document', async () => {
    await files.moveFile(writeCameraFile('first'), PATH);

    await expect(files.moveFile(writeCameraFile('second'), PATH)).rejects.toThrow();
    expect(await readDocument(PATH)).toBe('first');
  });

  it('lists the camera cache with sizes and times', async () => {
    const uri = writeCameraFile('photo');

    expect(await files.listCameraCache()).toMatchObject([
      { uri, sizeBytes: 5, modifiedAtMs: expect.any(Number) },
    ]);
  });

  it('returns a null size for a missing file', async () => {
    expect(await files.getSizeBytes(PATH)).toBeNull();
  });
});

describe('uploadRange', () => {
  let upload;

  beforeEach(async () => {
    await files.moveFile(writeCameraFile('0123456789'), PATH);
    jest
      .spyOn(File.prototype, 'upload')
      .mockImplementation(async function recordUpload(url, options) {
        upload = { url, content: await this.text(), md5: this.md5, ...options };
        return { status: 409, body: '{"receivedBytes":0}', headers: {} };
      });
  });

  const uploadChunk = (options) =>
    fileTransfers.uploadRange({ path: PATH, start: 2, length: 3, url: FILE_URL, ...options });

  it('sends only the range, with the MD5 of that range', async () => {
    await uploadChunk();

    expect(upload).toMatchObject({
      httpMethod: 'PUT',
      content: '234',
      headers: { 'X-Content-MD5': upload.md5 },
    });
  });

  it('resolves with the status and body of a refusal', async () => {
    expect(await uploadChunk()).toEqual({ status: 409, body: '{"receivedBytes":0}' });
  });

  it('deletes the chunk file afterwards', async () => {
    await uploadChunk();

    expect(listTransferFiles()).toEqual([]);
  });

  it('keeps the document after sending it whole', async () => {
    await uploadChunk({ start: 0, length: 10 });

    expect(await readDocument(PATH)).toBe('0123456789');
  });

  it.each([
    [false, 'foreground'],
    [true, 'background'],
  ])('with isCellularAllowed %s uses a %s session', async (isCellularAllowed, sessionType) => {
    await uploadChunk({ isCellularAllowed });

    expect(upload.sessionType).toBe(sessionType);
  });
});

describe('downloadFile', () => {
  it('replaces the document with the download', async () => {
    await files.moveFile(writeCameraFile('old'), PATH);

    await fileTransfers.downloadFile({ url: FILE_URL, path: PATH });

    expect(await readDocument(PATH)).toBe(`mock:${FILE_URL}`);
  });

  it('keeps a download out of the documents directory, which iCloud backs up', async () => {
    const { downloadsDirectory } = getAccountPaths({ email: 'dana@example.test' });

    await fileTransfers.downloadFile({ url: FILE_URL, path: `${downloadsDirectory}/Export.zip` });

    expect(Paths.document.list()).toEqual([]);
  });

  it('leaves no partial file after a failure', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('partial');
      throw new Error('Connection reset');
    });

    await expect(fileTransfers.downloadFile({ url: FILE_URL, path: PATH })).rejects.toThrow(
      'reset',
    );
    expect([await files.getSizeBytes(PATH), listTransferFiles()]).toEqual([null, []]);
  });

  it.each([
    ['iOS', 'Unable to download a file: response has status 404'],
    ['Android', 'Unable to download a file: response has status: 404'],
  ])('reads the HTTP status from the %s error', async (_platform, message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

    await expect(fileTransfers.downloadFile({ url: FILE_URL, path: PATH })).rejects.toMatchObject({
      status: 404,
    });
  });
});
