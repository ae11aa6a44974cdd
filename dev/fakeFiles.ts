import { createStateStore } from '~/dev/stateStore';
import type { Files } from '~/types/files';

export interface SharedFile {
  fileName: string;
  type: 'json' | 'pdf';
  /** The JSON text, or the HTML from which a phone prints the PDF. */
  text: string;
}

interface FilesState {
  shared: SharedFile[];
  /** The content of the file that the user picks. */
  pickedText: string | null;
}

/** While `pickedText` is null, `pickFile` defers to `openPicker`, which cancels by default. */
export function createFakeFiles(openPicker: Files['pickFile'] = async () => null) {
  const store = createStateStore<FilesState>('files', { shared: [], pickedText: null });

  function share(file: SharedFile) {
    store.setState({ shared: [...store.getState().shared, file] });
  }

  const files: Files = {
    shareJson: async (fileName, text) => share({ fileName, type: 'json', text }),
    sharePdf: async (fileName, html) => share({ fileName, type: 'pdf', text: html }),
    async pickFile() {
      const { pickedText } = store.getState();
      if (pickedText === null) {
        return openPicker();
      }
      const byteCount = new TextEncoder().encode(pickedText).length;
      return { byteCount, readText: async () => pickedText };
    },
    deleteExports: async () => store.setState({ shared: [] }),
  };

  return { ...store, ...files };
}
