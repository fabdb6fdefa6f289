import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** Lets the user choose a picture, and gives it as a file to upload. The system's picker needs no permission. */
export async function pickImage() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // An iPhone would otherwise hand over HEIC, which the server does not read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets) return null;
  // Only a browser gives a `file`.
  const [{ file, uri, fileName, fileSize, mimeType }] = assets;
  const name = fileName ?? 'picture';
  return { name, size: fileSize, part: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
