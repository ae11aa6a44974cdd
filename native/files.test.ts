import { getDocumentAsync } from 'expo-document-picker';
import { mockContents } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '~/native/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const contents = new Map();
  const joinParts = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const listUris = (directoryUri) =>
    [...contents.keys()].filter((uri) => uri.startsWith(directoryUri));

  function File(...parts) {
    const uri = joinParts(parts);
    return {
      uri,
      size: contents.get(uri)?.length,
      create: () => contents.set(uri, ''),
      write: (text) => contents.set(uri, text),
      text: async () => contents.get(uri),
      async move(destination) {
        contents.set(destination.uri, contents.get(uri));
        contents.delete(uri);
      },
    };
  }

  function Directory(...parts) {
    const uri = joinParts(parts);
    return {
      uri,
      exists: listUris(uri).length > 0,
      create() {},
      delete: () => listUris(uri).forEach((fileUri) => contents.delete(fileUri)),
    };
  }

  return { mockContents: contents, File, Directory, Paths: { cache: 'file:///cache' } };
});

const HTML = '<html><head></head><body></body></html>';

beforeEach(() => {
  jest.clearAllMocks();
  mockContents.clear();
  printToFileAsync.mockImplementation(async () => {
    mockContents.set('file:///cache/Print/1.pdf', '%PDF');
    return { uri: 'file:///cache/Print/1.pdf' };
  });
});

test('JSON is written under its file name and shared with its type', async () => {
  await files.shareJson('backup.json', '{}');

  expect([...mockContents]).toEqual([['file:///cache/Exports/backup.json', '{}']]);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Exports/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a PDF is renamed and shared with its type', async () => {
  await files.sharePdf('statement.pdf', HTML);

  expect([...mockContents]).toEqual([['file:///cache/Exports/statement.pdf', '%PDF']]);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Exports/statement.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test("a PDF is A4 with margins in the platform's own way", async () => {
  await files.sharePdf('statement.pdf', HTML);

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: HTML, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { html: expect.stringContaining('<style>@page { margin: 40pt; }</style></head>') },
    }),
  });
});

test('a picked file gives its size and its text', async () => {
  mockContents.set('file:///cache/DocumentPicker/1.json', '{"a":1}');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/DocumentPicker/1.json' }] });

  const file = await files.pickFile();

  expect([file.byteCount, await file.readText()]).toEqual([7, '{"a":1}']);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('deleteExports removes exported, printed and picked files only', async () => {
  for (const path of ['Exports/a.pdf', 'Print/b.pdf', 'DocumentPicker/c.json', 'Fonts/d.ttf']) {
    mockContents.set(`file:///cache/${path}`, '');
  }

  await files.deleteExports();

  expect([...mockContents.keys()]).toEqual(['file:///cache/Fonts/d.ttf']);
});
