import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { removeAllRecordings } from './recordingFiles';

test("removes a recording that remains in expo-audio's directory", async () => {
  const directoryName = Platform.select({ android: 'Audio', default: 'ExpoAudio' });
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const recording = new File(directory, 'recording.m4a');
  recording.create();

  await removeAllRecordings();

  expect(recording.exists).toBe(false);
});
