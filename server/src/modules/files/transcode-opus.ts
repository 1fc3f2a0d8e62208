import { setImmediate } from 'node:timers/promises';

const OPUS_SAMPLE_RATE = 48_000;
const MP3_SAMPLE_RATE = 24_000;
const MP3_BITRATE_KBPS = 48;
// About a second of speech. Other requests run between slices.
const SLICE_SIZE_BYTES = 4096;

/** Converts Ogg Opus, which messengers use for voice notes and iOS cannot play, to mono MP3. */
export async function* transcodeOpusToMp3(
  content: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  // Both packages embed WebAssembly, so a process loads them with its first voice note.
  const { OggOpusDecoder } = await import('ogg-opus-decoder');
  const { createMp3Encoder } = await import('wasm-media-encoders');

  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: OPUS_SAMPLE_RATE,
    outputSampleRate: MP3_SAMPLE_RATE,
    bitrate: MP3_BITRATE_KBPS,
  });
  const decoder = new OggOpusDecoder();
  let sampleCount = 0;
  try {
    await decoder.ready;
    for await (const slice of sliceContent(content)) {
      // `decode` returns a promise, although the package's types declare a plain value.
      const { channelData, samplesDecoded } = await Promise.resolve(decoder.decode(slice));
      sampleCount += samplesDecoded;
      // The encoder reuses its output buffer, so each result is copied.
      if (samplesDecoded > 0) yield encoder.encode(channelData.slice(0, 1)).slice();
    }
    const { channelData, samplesDecoded } = await decoder.flush();
    if (sampleCount + samplesDecoded <= 0) throw new Error('content has no Opus samples');
    if (samplesDecoded > 0) yield encoder.encode(channelData.slice(0, 1)).slice();
    yield encoder.finalize().slice();
  } finally {
    decoder.free();
  }
}

async function* sliceContent(content: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  for await (const chunk of content) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_SIZE_BYTES) {
      yield chunk.subarray(offset, offset + SLICE_SIZE_BYTES);
      await setImmediate();
    }
  }
}
