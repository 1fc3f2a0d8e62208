import { setImmediate } from 'node:timers/promises';

const OPUS_SAMPLE_RATE = 48_000;
const MP3_SAMPLE_RATE = 24_000;
const MP3_BITRATE_KBPS = 48;

// Both codecs are synchronous, so they get small slices, and replies run between the slices.
const DECODER_SLICE_BYTES = 1024;
const ENCODER_SLICE_SAMPLES = OPUS_SAMPLE_RATE / 10;

/** Yields the start and end index of each slice, one in each turn of the event loop. */
async function* iterateSlices(
  length: number,
  sliceLength: number,
): AsyncGenerator<[startIndex: number, endIndex: number]> {
  for (let startIndex = 0; startIndex < length; startIndex += sliceLength) {
    await setImmediate();
    yield [startIndex, startIndex + sliceLength];
  }
}

/** Yields the samples of the first channel. */
async function* decodeOpus(content: AsyncIterable<Uint8Array>): AsyncGenerator<Float32Array> {
  const { OggOpusDecoder } = await import('ogg-opus-decoder');
  const decoder = new OggOpusDecoder();
  try {
    await decoder.ready;
    for await (const chunk of content) {
      for await (const slice of iterateSlices(chunk.length, DECODER_SLICE_BYTES)) {
        // `decode` returns a promise, although the package's types declare a plain value.
        const { channelData } = await Promise.resolve(decoder.decode(chunk.subarray(...slice)));
        yield* channelData.slice(0, 1);
      }
    }
    yield* (await decoder.flush()).channelData.slice(0, 1);
  } finally {
    decoder.free();
  }
}

/**
 * Converts Ogg Opus, which messengers use for voice notes and iOS cannot play, to mono MP3.
 * Both codecs embed WebAssembly, so a process imports them with its first voice note.
 */
export async function* transcodeOpusToMp3(
  content: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const { createMp3Encoder } = await import('wasm-media-encoders');
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: OPUS_SAMPLE_RATE,
    outputSampleRate: MP3_SAMPLE_RATE,
    bitrate: MP3_BITRATE_KBPS,
  });

  let sampleCount = 0;
  for await (const samples of decodeOpus(content)) {
    sampleCount += samples.length;
    for await (const slice of iterateSlices(samples.length, ENCODER_SLICE_SAMPLES)) {
      // The encoder reuses its output buffer, so each result is copied.
      yield encoder.encode([samples.subarray(...slice)]).slice();
    }
  }
  if (sampleCount === 0) throw new Error('content has no Opus samples');
  yield encoder.finalize().slice();
}
