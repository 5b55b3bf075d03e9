import { ImageManipulator } from 'expo-image-manipulator';
import { compressPhoto } from '@/adapters/photo-picker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes the library decode to the given dimensions. Returns its `resize` function. */
function mockDecodedImage(width: number, height: number) {
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: 'saved' }) };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context.resize;
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [600, 800, { height: 800 }],
])('a %i × %i photo is resized to %j', async (width, height, expectedSize) => {
  const resize = mockDecodedImage(width, height);
  await compressPhoto({ uri: 'picked', width, height });
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('a photo over 50 megapixels is refused', async () => {
  await expect(compressPhoto({ uri: 'picked', width: 10_000, height: 5001 })).rejects.toMatchObject(
    {
      code: 'photo_too_many_pixels',
    },
  );
});
