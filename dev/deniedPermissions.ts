import type { FilePicker } from '../src/services/filePicker';

/** `?deny=push` or `?deny=camera` denies that permission until the page is reloaded. */
export function getBrowserDeniedPermissions(): string[] {
  return new URLSearchParams(location.search).getAll('deny');
}

/** The web version of expo-image-picker always grants the camera permission. */
export function denyCameraPermission(filePicker: FilePicker): FilePicker {
  return {
    pickFile: (source) =>
      source === 'camera'
        ? Promise.resolve({ type: 'permissionDenied' })
        : filePicker.pickFile(source),
  };
}
