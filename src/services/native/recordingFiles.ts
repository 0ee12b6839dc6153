import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { RecordingFiles } from './audio';
import { deleteIfExists } from './fileSystem';

// The subdirectory of the cache that expo-audio records into; it has no API that reports it.
const DIRECTORY_NAME = Platform.OS === 'android' ? 'Audio' : 'ExpoAudio';

export const recordingFiles: RecordingFiles = {
  contentType: 'audio/mp4',
  read: (uri) => new File(uri).arrayBuffer(),
  remove: async (uri) => deleteIfExists(new File(uri)),
};

export async function removeAllRecordings(): Promise<void> {
  deleteIfExists(new Directory(Paths.cache, DIRECTORY_NAME));
}
