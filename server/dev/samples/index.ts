import { readFileSync } from 'node:fs';

export interface SampleFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

function readSampleFile(name: string, mimeType: string): SampleFile {
  return { name, mimeType, content: readFileSync(new URL(name, import.meta.url)) };
}

/** Generated files for the seed, the simulator and tests. */
export const SAMPLE_FILES = {
  /** 800 by 600 pixels. */
  image: readSampleFile('colour-swatches.jpg', 'image/jpeg'),
  /** Six seconds of Ogg Opus, the format of messengers' voice notes. */
  voice: readSampleFile('voice-note.ogg', 'audio/ogg'),
  document: readSampleFile('aftercare.pdf', 'application/pdf'),
};
