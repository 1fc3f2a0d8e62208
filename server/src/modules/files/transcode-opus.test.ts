import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { transcodeOpusToMp3 } from './transcode-opus.ts';

const SAMPLE_DURATION_SECONDS = 6;

describe('transcodeOpusToMp3', () => {
  it('lets other work run about ten times for each second of audio', async () => {
    let turnCount = 0;
    const turnsWithOutput = new Set<number>();

    for await (const chunk of transcodeOpusToMp3(Readable.from(SAMPLE_FILES.voice.content))) {
      if (chunk.length > 0) turnsWithOutput.add(turnCount);
      setImmediate(() => turnCount++);
    }

    expect(turnsWithOutput.size).toBeGreaterThan(9 * SAMPLE_DURATION_SECONDS);
  });

  it('rejects content that is not Opus', async () => {
    const output = transcodeOpusToMp3(Readable.from(SAMPLE_FILES.document.content));

    await expect(buffer(output)).rejects.toThrow('content has no Opus samples');
  });
});
