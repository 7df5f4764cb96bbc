import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile, Pickers } from '../pickers';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // An iPhone would otherwise hand over HEIC, which the server cannot decode.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedFile(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    mimeType: mimeType ?? file.type,
    size: file.size,
    bytes: () => file.bytes(),
  };
}

export const pickers: Pickers = {
  async photo(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launch(PHOTO_OPTIONS)).assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.fileName, asset.mimeType) : null;
  },
  async document(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.name, asset.mimeType) : null;
  },
};
