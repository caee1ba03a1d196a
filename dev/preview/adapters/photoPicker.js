const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

const selectFiles = limit =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.addEventListener('change', () => resolve([...input.files].slice(0, limit)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

const resizePhoto = async file => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  return URL.createObjectURL(blob);
};

/** @type {import('~context/platformTypes').PhotoPicker} */
export const photoPicker = {
  pickPhotos: async limit => {
    const files = await selectFiles(limit);
    return Promise.all(files.map(resizePhoto));
  },
};
