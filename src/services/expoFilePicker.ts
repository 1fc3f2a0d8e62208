import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { MAX_FILE_SIZE_BYTES, resolveMimeType } from '../utils/fileTypes';
import type { DeviceFiles, LocalFile } from './deviceFiles';
import type { FilePicker, PickResult } from './filePicker';

const HEIF_MIME_TYPES = ['image/heic', 'image/heif'];
// Every messenger accepts these types up to this size.
const PORTABLE_PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];
const MAX_PORTABLE_PHOTO_SIZE_BYTES = 4 * 1024 * 1024;
const MAX_CONVERTED_PHOTO_DIMENSION = 2560;
const JPEG_QUALITY = 0.85;

function needsConversion({ mimeType, sizeBytes }: LocalFile): boolean {
  const isPortable =
    PORTABLE_PHOTO_MIME_TYPES.includes(mimeType) && sizeBytes <= MAX_PORTABLE_PHOTO_SIZE_BYTES;
  // Conversion would drop a GIF's animation, and an oversized file is refused as it is.
  return !isPortable && mimeType !== 'image/gif' && sizeBytes <= MAX_FILE_SIZE_BYTES;
}

async function saveResizedJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const scale = Math.min(1, MAX_CONVERTED_PHOTO_DIMENSION / Math.max(width, height));
  const resized = await context.resize({ width: Math.round(width * scale) }).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A 48-megapixel bitmap would otherwise hold about 190 MB until the next garbage collection.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return result;
}

export function createExpoFilePicker(deviceFiles: Pick<DeviceFiles, 'getFileSize'>): FilePicker {
  async function convertToJpeg(file: LocalFile): Promise<LocalFile> {
    const { uri, width, height } = await saveResizedJpeg(file.uri);
    const name = `${file.name.replace(/\.[^.]*$/, '')}.jpg`;
    return {
      uri,
      name,
      mimeType: 'image/jpeg',
      sizeBytes: await deviceFiles.getFileSize(uri),
      width,
      height,
    };
  }

  async function readPhoto({ assets }: ImagePickerResult): Promise<PickResult> {
    const asset = assets?.[0];
    if (!asset) {
      return { type: 'cancelled' };
    }
    const { uri, width, height } = asset;
    const name = asset.fileName ?? 'photo.jpg';
    // The picker may have transcoded the photo while keeping its name.
    const mimeType = asset.mimeType ?? resolveMimeType(uri, undefined);
    const file = {
      uri,
      name,
      mimeType,
      sizeBytes: await deviceFiles.getFileSize(uri),
      width,
      height,
    };
    return { type: 'picked', file: needsConversion(file) ? await convertToJpeg(file) : file };
  }

  async function takePhoto(): Promise<PickResult> {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { type: 'permissionDenied' };
    }
    return readPhoto(await launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY }));
  }

  // The system's photo picker grants access to the chosen photo only, so it needs no permission.
  async function pickPhoto(): Promise<PickResult> {
    return readPhoto(await launchImageLibraryAsync({ mediaTypes: 'images' }));
  }

  async function pickDocument(): Promise<PickResult> {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return { type: 'cancelled' };
    }
    const { uri, name } = asset;
    const sizeBytes = asset.size ?? (await deviceFiles.getFileSize(uri));
    const file = {
      uri,
      name,
      mimeType: resolveMimeType(name, asset.mimeType),
      sizeBytes,
      width: null,
      height: null,
    };
    const isConverted = HEIF_MIME_TYPES.includes(file.mimeType) && needsConversion(file);
    return { type: 'picked', file: isConverted ? await convertToJpeg(file) : file };
  }

  const pickers = { camera: takePhoto, photoLibrary: pickPhoto, documents: pickDocument };
  return { pickFile: (source) => pickers[source]() };
}
