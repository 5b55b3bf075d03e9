import { devicePhotoFiles } from '@/adapters/photo-files';

const mockDeletedUris: string[] = [];

jest.mock('@/adapters/photo-picker', () => ({}));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    list() {
      return [new Entry(this, 'picked.HEIC'), new Entry(this, 'font.ttf')];
    }
    delete() {
      mockDeletedUris.push(this.uri);
    }
  }
  const Paths = { cache: new Entry('file:///cache'), document: new Entry('file:///documents') };
  return { File: Entry, Directory: Entry, Paths };
});

beforeEach(() => void mockDeletedUris.splice(0));

test('removeAll deletes the picked, compressed and kept photos', () => {
  devicePhotoFiles.removeAll();
  expect(mockDeletedUris).toEqual([
    'file:///cache/ImagePicker',
    'file:///cache/ImageManipulator',
    'file:///documents/unsent-photos',
    'file:///cache/picked.HEIC',
  ]);
});

test("remove deletes the app's own copy and never an original", () => {
  devicePhotoFiles.remove('file:///storage/DCIM/original.jpg');
  devicePhotoFiles.remove('file:///cache/ImagePicker/copy.jpg');
  expect(mockDeletedUris).toEqual(['file:///cache/ImagePicker/copy.jpg']);
});
