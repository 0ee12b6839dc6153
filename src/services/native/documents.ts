import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../device';
import { deleteIfExists } from './fileSystem';

// iOS ignores the margins of a CSS @page rule; Android applies those and ignores these.
const IOS_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

const getDirectory = () => new Directory(Paths.cache, 'exports');

/**
 * Deletes the previous export. A file must outlive `shareAsync`, which on Android
 * resolves before the receiving app has read it.
 */
function prepareExportFile(fileName: string): File {
  const directory = getDirectory();
  deleteIfExists(directory);
  directory.create();
  return new File(directory, fileName);
}

export const documents: Documents = {
  async shareCsv(fileName, content) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS_PT });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  clear: async () => deleteIfExists(getDirectory()),
};
