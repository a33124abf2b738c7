import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import './i18n';
import { pickPhotos } from './photoPicker';
import { showError } from './toast';

jest.mock('./toast');
jest.mock('expo-file-system', () => ({ File: class {} }));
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
  expect(await pickPhotos()).toMatchObject([{ uri: 'file:///a.jpeg' }]);
  expect(context.resize).toHaveBeenCalledWith(size);
});

test('photos that cannot be decoded or are too many are named, and the others are kept', async () => {
  const assets = ['a.jpg', 'cut.jpg', 'b.jpg', 'c.jpg'].map((name) => ({ uri: name, fileName: name }));
  launchImageLibraryAsync.mockResolvedValue({ assets });
  ImageManipulator.manipulate.mockImplementation((source) => ({
    resize: jest.fn().mockReturnThis(),
    async renderAsync() {
      if (source === 'cut.jpg') throw new Error();
      return source.release ? source : { release() {}, saveAsync: async () => ({ uri: source }) };
    },
  }));
  expect((await pickPhotos(2)).map(({ uri }) => uri)).toEqual(['a.jpg', 'b.jpg']);
  expect(showError).toHaveBeenCalledWith(
    expect.stringMatching(/^cut.jpg could not be read.*\n.*Left out: c.jpg$/),
  );
});
