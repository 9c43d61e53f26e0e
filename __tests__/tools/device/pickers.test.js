import { installNativeModule } from '../../support/installNativeModule';

const documentPicker = installNativeModule('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });
const imagePicker = installNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
});
const { pickers } = require('../../../tools/device/pickers');

it('returns the picked document', async () => {
  const asset = { uri: 'file:///cache/logo.png', name: 'logo.png', mimeType: 'image/png' };
  documentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...asset, size: 20 }],
  });

  expect(await pickers.pickDocument({ mimeTypes: ['image/png'] })).toEqual({
    ...asset,
    sizeBytes: 20,
  });
});

it('returns null when the document picker is cancelled', async () => {
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocument()).toBeNull();
});

it('converts the duration of a picked video to seconds', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/clip.mov', type: 'video', duration: 4500 }],
  });

  expect(await pickers.pickMedia()).toMatchObject([
    { kind: 'video', name: 'clip.mov', durationS: 4.5 },
  ]);
});

it('asks the library for unconverted originals', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickers.pickMedia();

  expect(imagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

it('gives no kind to an asset that Android could not classify', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://media/1', type: null }],
  });

  expect(await pickers.pickMedia()).toMatchObject([{ kind: null }]);
});
