import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';

const KINDS_BY_ASSET_TYPE = { image: 'photo', video: 'video' };

const convertMediaAsset = (asset) => ({
  uri: asset.uri,
  // Android reports no type, and makes no copy, for a file that is neither image nor video.
  kind: KINDS_BY_ASSET_TYPE[asset.type] ?? null,
  name: asset.fileName ?? asset.uri.split('/').pop(),
  sizeBytes: asset.fileSize ?? null,
  mimeType: asset.mimeType ?? null,
  width: asset.width || null,
  height: asset.height || null,
  durationS: asset.duration ? asset.duration / 1000 : null,
  exif: asset.exif ?? null,
});

export const pickers = {
  pickDocument: async ({ mimeTypes } = {}) => {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;
    const [{ uri, name, size = null, mimeType = null }] = assets;
    return { uri, name, sizeBytes: size, mimeType };
  },

  pickMedia: async () => {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      exif: true,
      // With these two values the picker copies the original bytes and does not re-encode them.
      quality: 1,
      preferredAssetRepresentationMode: RepresentationMode.Current,
    });
    return canceled ? [] : assets.map(convertMediaAsset);
  },
};
