export function SyncStatusScreen() {
  return null;
}
