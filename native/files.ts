import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '~/types/files';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-print and expo-document-picker write to the last two. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const A4_SIZE_PT = { width: 595, height: 842 };
const MARGIN_PT = 40;

function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** iOS takes the margins as an option, and Android as a CSS rule. */
function printToA4File(html: string) {
  if (Platform.OS === 'ios') {
    const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
    return printToFileAsync({ ...A4_SIZE_PT, html, margins });
  }
  const pageStyle = `<style>@page { margin: ${MARGIN_PT}pt; }</style>`;
  return printToFileAsync({ ...A4_SIZE_PT, html: html.replace('</head>', `${pageStyle}</head>`) });
}

export const files: Files = {
  async shareJson(fileName, text) {
    const file = createExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToA4File(html);
    const file = createExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async pickFile() {
    // No type filter: messengers and cloud drives often label JSON as text or as binary data.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async deleteExports() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
