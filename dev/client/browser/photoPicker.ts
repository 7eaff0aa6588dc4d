import type { PhotoPicker } from '@marram/mobile/lib/services';

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*,.heic';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file ? { file, sizeBytes: file.size, previewUri: URL.createObjectURL(file) } : null,
        );
      };
      document.body.append(input);
      input.click();
    }),
};
