import { open } from '@op-engineering/op-sqlite';

import { StorageFullError } from '../../services/storage-full-error';
import { disk, resetDisk } from '../test-support/mock-react-native-fs';
import { createNativeError } from '../test-support/platform';
import { createDataDirectory } from './data-directory';
import { createDatabaseService } from './database';
import { createFileService } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../test-support/mock-react-native-fs'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const DATA_PATH = '/app data/Documents/private-data';
const nativeDatabase = { execute: jest.fn(), close: jest.fn(), delete: jest.fn() };

function launchApp() {
  const dataDirectory = createDataDirectory();
  return {
    files: createFileService(dataDirectory),
    database: createDatabaseService(dataDirectory),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(open).mockReturnValue(nativeDatabase as never);
  resetDisk();
});

describe('data directory', () => {
  test('is excluded from backups before the database opens in it', async () => {
    let isExcludedAtOpen = false;
    jest.mocked(open).mockImplementation(({ location = '' }) => {
      isExcludedAtOpen = disk.excludedPaths.has(location);
      return nativeDatabase as never;
    });

    await launchApp().database.open();

    expect(isExcludedAtOpen).toBe(true);
  });

  test('is excluded again by the first file access of the next launch', async () => {
    await launchApp().files.writeText('region.json', 'NO');
    disk.excludedPaths.clear();

    await launchApp().files.readText('region.json');

    expect([...disk.excludedPaths]).toEqual([DATA_PATH]);
  });

  test('is created on a retry after the disk was full', async () => {
    const { database } = launchApp();
    disk.isFull = true;
    await expect(database.open()).rejects.toThrow(StorageFullError);
    disk.isFull = false;

    await database.open();

    expect(disk.excludedPaths).toContain(DATA_PATH);
  });
});

describe('files', () => {
  test('replaces existing text and leaves no other file', async () => {
    const { files } = launchApp();
    await files.writeText('settings/region.json', 'old');

    await files.writeText('settings/region.json', 'new');

    expect([...disk.files]).toEqual([[`${DATA_PATH}/settings/region.json`, 'new']]);
  });

  test('applies concurrent writes in call order', async () => {
    const { files } = launchApp();

    await Promise.all([files.writeText('a.json', 'first'), files.writeText('a.json', 'second')]);

    expect(await files.readText('a.json')).toBe('second');
  });

  test('reads a missing file as null', async () => {
    expect(await launchApp().files.readText('missing.json')).toBeNull();
  });

  describe.each([0, 1, 2, 3])('after a kill at mutation %i of a write', (mutationCount) => {
    beforeEach(async () => {
      await launchApp().files.writeText('a.json', 'old');
      disk.remainingMutationCount = mutationCount;
      await expect(launchApp().files.writeText('a.json', 'new')).rejects.toThrow('killed');
      disk.remainingMutationCount = Infinity;
    });

    test('reads the previous text', async () => {
      expect(await launchApp().files.readText('a.json')).toBe('old');
    });

    test('accepts the next write', async () => {
      await launchApp().files.writeText('a.json', 'next');

      expect([...disk.files.values()]).toEqual(['next']);
    });

    test('deletes the previous text with the file', async () => {
      await launchApp().files.deleteFile('a.json');

      expect(await launchApp().files.hasFile('a.json')).toBe(false);
    });
  });

  test('rejects a write to a full disk with StorageFullError and keeps the text', async () => {
    const { files } = launchApp();
    await files.writeText('a.json', 'old');
    disk.isFull = true;

    await expect(files.writeText('a.json', 'new')).rejects.toThrow(StorageFullError);
    expect([...disk.files.values()]).toEqual(['old']);
  });

  test('imports a percent-encoded URI and keeps the temporary file', async () => {
    disk.files.set('/tmp/my photo.jpg', 'pixels');

    await launchApp().files.importFile('file:///tmp/my%20photo.jpg', 'media/trip/1.jpg');

    expect(Object.fromEntries(disk.files)).toEqual({
      '/tmp/my photo.jpg': 'pixels',
      [`${DATA_PATH}/media/trip/1.jpg`]: 'pixels',
    });
  });

  test('rejects an import to a full disk with StorageFullError and leaves no partial file', async () => {
    const { files } = launchApp();
    await files.listFiles('');
    disk.files.set('/tmp/photo.jpg', 'pixels');
    disk.isFull = true;

    await expect(files.importFile('file:///tmp/photo.jpg', '1.jpg')).rejects.toThrow(
      StorageFullError,
    );
    expect([...disk.files.keys()]).toEqual(['/tmp/photo.jpg']);
  });

  test('passes on a write error that has another cause', async () => {
    const result = launchApp().files.importFile('file:///tmp/missing.jpg', '1.jpg');

    await expect(result).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('lists only the files directly in a directory, as relative paths', async () => {
    const { files } = launchApp();
    await files.writeText('media/a.jpg', 'a');
    await files.writeText('media/nested/b.jpg', 'b');

    expect(await files.listFiles('media')).toEqual(['media/a.jpg']);
  });

  test('lists a missing directory as empty', async () => {
    expect(await launchApp().files.listFiles('media')).toEqual([]);
  });

  test('resolves the deletion of missing files', async () => {
    const { files } = launchApp();

    await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
    await expect(files.deleteTemporaryFile('file:///tmp/missing.jpg')).resolves.toBeUndefined();
  });

  test('builds a percent-encoded file URI', () => {
    expect(launchApp().files.getUri('media/a#1.jpg')).toBe(
      'file:///app%20data/Documents/private-data/media/a%231.jpg',
    );
  });

  test.each(['../other', 'media/../../other', '/other'])('rejects the path %s', async (path) => {
    await expect(launchApp().files.deleteFile(path)).rejects.toThrow('outside the data directory');
  });
});

describe('database', () => {
  test('binds parameters and returns the rows', async () => {
    nativeDatabase.execute.mockResolvedValue({ rows: [{ name: "O'Neil" }], rowsAffected: 0 });
    const connection = await launchApp().database.open();

    const rows = await connection.execute('SELECT ? AS name', ["O'Neil"]);

    expect(nativeDatabase.execute).toHaveBeenCalledWith('SELECT ? AS name', ["O'Neil"]);
    expect(rows).toEqual([{ name: "O'Neil" }]);
  });

  test.each([
    { name: 'SQLITE_FULL', code: 13, isFull: false, expectedName: 'StorageFullError' },
    { name: 'SQLITE_IOERR', code: 10, isFull: true, expectedName: 'StorageFullError' },
    { name: 'SQLITE_CANTOPEN', code: 14, isFull: true, expectedName: 'StorageFullError' },
    { name: 'SQLITE_IOERR', code: 10, isFull: false, expectedName: 'Error' },
    { name: 'SQLITE_CORRUPT', code: 11, isFull: true, expectedName: 'Error' },
  ])('rejects $name as $expectedName when isFull is $isFull', async (row) => {
    const connection = await launchApp().database.open();
    nativeDatabase.execute.mockRejectedValue(createNativeError(row.code));
    disk.isFull = row.isFull;

    await expect(connection.execute('COMMIT')).rejects.toMatchObject({ name: row.expectedName });
  });

  test('keeps a file that fails to open', async () => {
    disk.files.set(`${DATA_PATH}/outdoor-safety.sqlite`, 'damaged');
    jest.mocked(open).mockImplementation(() => {
      throw createNativeError(26, 'file is not a database');
    });

    await expect(launchApp().database.open()).rejects.toThrow('not a database');
    expect([...disk.files.values()]).toEqual(['damaged']);
  });
});
