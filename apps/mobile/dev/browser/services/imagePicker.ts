import type { ImagePicker } from '../../../src/services';

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? { uri: URL.createObjectURL(file), formDataPart: file } : null;
  },
};
