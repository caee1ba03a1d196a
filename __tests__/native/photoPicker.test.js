import './mockDeviceLibraries';

import {launchImageLibrary} from 'react-native-image-picker';

import {photoPicker} from '~native/photoPicker';

const ASSETS = [{uri: 'file:///app/cache/first.jpg'}, {uri: 'file:///app/cache/second.jpg'}];

test('photos are requested compressed and resized to 1,600 px', async () => {
  launchImageLibrary.mockResolvedValue({assets: ASSETS});

  await photoPicker.pickPhotos(4);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({selectionLimit: 4, maxWidth: 1600, maxHeight: 1600, quality: 0.8}),
  );
});

test('a selection above the limit is truncated', async () => {
  launchImageLibrary.mockResolvedValue({assets: ASSETS});

  expect(await photoPicker.pickPhotos(1)).toEqual(['file:///app/cache/first.jpg']);
});

test('a limit of 0 does not open the picker', async () => {
  await photoPicker.pickPhotos(0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('cancellation resolves with an empty array', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhotos(6)).toEqual([]);
});

test('an error response rejects', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

  await expect(photoPicker.pickPhotos(6)).rejects.toThrow('Activity error');
});
