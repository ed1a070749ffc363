import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '../services';

const MAX_IMAGE_DIMENSION = 2048;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      // These options transcode HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.9,
      maxWidth: MAX_IMAGE_DIMENSION,
      maxHeight: MAX_IMAGE_DIMENSION,
    });
    if (didCancel) return null;

    const { uri, type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri) throw new Error(`launchImageLibrary returned no image: errorCode=${errorCode}.`);
    // React Native's FormData takes a file descriptor object where the DOM's takes a Blob.
    return { uri, formDataPart: { uri, type, name: 'image' } as unknown as Blob };
  },
};
