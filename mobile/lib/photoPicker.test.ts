import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhotos } from './photoPicker';
import { showError } from './toast';

jest.mock('./toast');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] }));

test.each([
  [3024, 4032, { height: 2048 }],
  [800, 600, { width: 800 }],
])('a HEIC of %d x %d is uploaded as a JPEG of %j', async (width, height, size) => {
  const image = {
    width,
    height,
    release() {},
    saveAsync: async ({ format }) => ({ uri: `file:///a.${format}` }),
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect(await pickPhotos()).toMatchObject([{ file: { uri: 'file:///a.jpeg', type: 'image/jpeg' } }]);
  expect(context.resize).toHaveBeenCalledWith(size);
});

test('a photo that cannot be decoded is reported', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) });
  expect(await pickPhotos()).toEqual([]);
  expect(showError).toHaveBeenCalled();
});
