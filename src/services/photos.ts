export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Shows the system prompt if necessary, and resolves to true when granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to the URI of a temporary, resized JPEG, or to null when cancelled. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /** The photo of a `pickPhoto` call during which Android destroyed the activity, if any. */
  getPendingPhoto(): Promise<string | null>;
}

/** Meal photos on this device, keyed by `photoPath` (`<uuid>.jpg`). */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` to permanent storage. */
  save(photoPath: string, sourceUri: string): Promise<void>;
  /** Resolves to a URI for display, or to null when the file is not on this device. */
  getUri(photoPath: string): Promise<string | null>;
  /** Resolves to the JPEG bytes, or to null when the file is not on this device. */
  read(photoPath: string): Promise<ArrayBuffer | null>;
  /** Does nothing when the file is not on this device. */
  remove(photoPath: string): Promise<void>;
  /** Resolves to the `photoPath` of every file. */
  list(): Promise<string[]>;
  /** Removes every file and the cache of downloaded photos. */
  clear(): Promise<void>;
}
