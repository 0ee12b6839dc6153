import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getExportFile = (fileName: string) => new File(Paths.cache, 'exports', fileName);

test('shares the CSV text under its file name', async () => {
  await documents.shareCsv('journal.csv', 'item\r\nPhở');

  const file = getExportFile('journal.csv');
  expect(await file.text()).toBe('item\r\nPhở');
  expect(shareAsync).toHaveBeenLastCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('shares the printed PDF under its file name', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  printedFile.write('%PDF');
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await documents.sharePdf('journal.pdf', '<p>Report</p>');

  const file = getExportFile('journal.pdf');
  expect(await file.text()).toBe('%PDF');
  expect(shareAsync).toHaveBeenLastCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('deletes the previous export', async () => {
  await documents.shareCsv('first.csv', 'a');

  await documents.shareCsv('second.csv', 'b');

  expect(getExportFile('first.csv').exists).toBe(false);
});

test('clear deletes the last export', async () => {
  await documents.shareCsv('journal.csv', 'a');

  await documents.clear();

  expect(getExportFile('journal.csv').exists).toBe(false);
});
