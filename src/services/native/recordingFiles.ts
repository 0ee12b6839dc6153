import { File } from 'expo-file-system';

import type { RecordingFiles } from './audio';
import { deleteIfExists } from './fileSystem';

export const recordingFiles: RecordingFiles = {
  contentType: 'audio/mp4',
  read: (uri) => new File(uri).arrayBuffer(),
  remove: async (uri) => deleteIfExists(new File(uri)),
};
