import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '../files';
import { deviceViewCapture } from '../viewCapture';

// expo-file-system runs on the in-memory native module of its Jest preset.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));

const ROOT_DIRECTORIES = [Paths.cache, Paths.document];

function listFiles(directories: Directory[] = ROOT_DIRECTORIES): File[] {
  const entries = directories.flatMap((directory) => directory.list());
  return entries.flatMap((entry) => (entry instanceof Directory ? listFiles([entry]) : [entry]));
}

async function writeFile(directory: Directory, text: string): Promise<File> {
  const file = new File(directory, 'copy.txt');
  file.create({ intermediates: true });
  await file.write(text);
  return file;
}

/** Makes the copies that the native picker makes, and omits the size as an Android provider may. */
function mockPickedDocument(text: string): void {
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    let uri = 'content://documents/1';
    if (Platform.OS === 'ios') uri = (await writeFile(new Directory(Paths.document, 'Inbox'), text)).uri;
    if (options?.copyToCacheDirectory) uri = (await writeFile(new Directory(Paths.cache, 'DocumentPicker'), text)).uri;
    return { canceled: false, assets: [{ name: 'backup.txt', uri, lastModified: 0 }] };
  });
}

afterEach(() => {
  ROOT_DIRECTORIES.flatMap((directory) => directory.list()).forEach((entry) => entry.delete());
});

describe('deviceFiles.pickFile', () => {
  it('accepts any file type', async () => {
    mockPickedDocument('{}');

    await deviceFiles.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('returns the original name and the size in bytes', async () => {
    mockPickedDocument('פנקס');

    expect(await deviceFiles.pickFile()).toMatchObject({ name: 'backup.txt', sizeBytes: 8 });
  });

  it('reads the text of the file', async () => {
    mockPickedDocument('פנקס');

    const file = await deviceFiles.pickFile();

    expect(await file?.readText()).toBe('פנקס');
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });
});

describe('deviceFiles.shareJsonFile', () => {
  it('opens the share sheet after the file is written', async () => {
    let sharedText: string | undefined;
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
      sharedText = new File(uri).textSync();
    });

    await deviceFiles.shareJsonFile('backup.json', '{"version":1}');

    expect(sharedText).toBe('{"version":1}');
  });

  it('keeps only the latest export', async () => {
    await deviceFiles.shareJsonFile('first.json', '{}');
    await deviceFiles.shareJsonFile('second.json', '{}');

    expect(listFiles().map((file) => file.name)).toEqual(['second.json']);
  });
});

describe('deviceFiles.shareImage', () => {
  it('shares the URI as a PNG', async () => {
    await deviceFiles.shareImage('file:///cache/card.png');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', { mimeType: 'image/png', UTI: 'public.png' });
  });
});

describe('deviceFiles.revokeSharedFiles', () => {
  it('removes the export on iOS, and leaves it to the receiving app on Android', async () => {
    await deviceFiles.shareJsonFile('backup.json', '{}');

    await deviceFiles.revokeSharedFiles();

    expect(listFiles()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });
});

describe('deviceFiles.clearCache', () => {
  it('removes exported, picked and captured files', async () => {
    mockPickedDocument('{}');
    await deviceFiles.pickFile();
    await deviceFiles.shareJsonFile('backup.json', '{}');
    await deviceViewCapture.capturePng({ current: null });
    expect(listFiles()).toHaveLength(3);

    await deviceFiles.clearCache();

    expect(listFiles()).toHaveLength(0);
  });

  it('keeps the cached files of other libraries', async () => {
    const file = await writeFile(new Directory(Paths.cache, 'Fonts'), 'font');

    await deviceFiles.clearCache();

    expect(file.exists).toBe(true);
  });
});
