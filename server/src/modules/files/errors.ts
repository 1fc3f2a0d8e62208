import { ApiError, createFieldError } from '../../http/api-error.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function createFileTooLargeError(maxSizeBytes: number): ApiError {
  const limit = `${Math.round(maxSizeBytes / BYTES_PER_MEGABYTE)}\u00A0MB`;
  return new ApiError(413, 'file_too_large', {
    en: `This file is too large. You can send up to ${limit}.`,
    es: `Este archivo es demasiado grande. Puedes enviar hasta ${limit}.`,
    pt: `Este arquivo é grande demais. Você pode enviar até ${limit}.`,
    de: `Diese Datei ist zu groß. Du kannst bis zu ${limit} senden.`,
  });
}

export function createUnsupportedFileTypeError(): ApiError {
  return new ApiError(415, 'unsupported_file_type', {
    en: 'You can send images, PDFs, audio and documents.',
    es: 'Puedes enviar imágenes, PDF, audio y documentos.',
    pt: 'Você pode enviar imagens, PDFs, áudios e documentos.',
    de: 'Du kannst Bilder, PDFs, Audiodateien und Dokumente senden.',
  });
}

export function createEmptyFileError(): ApiError {
  return createFieldError(400, 'empty_file', 'file', {
    en: 'This file is empty.',
    es: 'Este archivo está vacío.',
    pt: 'Este arquivo está vazio.',
    de: 'Diese Datei ist leer.',
  });
}

export function createMalformedUploadError(): ApiError {
  return createFieldError(400, 'malformed_upload', 'file', {
    en: 'The file didn’t arrive. Please attach it again.',
    es: 'El archivo no llegó. Vuelve a adjuntarlo.',
    pt: 'O arquivo não chegou. Anexe-o de novo.',
    de: 'Die Datei ist nicht angekommen. Bitte hänge sie erneut an.',
  });
}

export function createUnsatisfiableRangeError(): ApiError {
  return new ApiError(416, 'range_not_satisfiable', {
    en: 'That part of the file doesn’t exist.',
    es: 'Esa parte del archivo no existe.',
    pt: 'Essa parte do arquivo não existe.',
    de: 'Diesen Teil der Datei gibt es nicht.',
  });
}
