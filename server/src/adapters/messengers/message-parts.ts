import {
  MessengerError,
  type OutboundFile,
  type OutboundMessage,
  type SentMessage,
} from './messenger.ts';

const graphemeSegmenter = new Intl.Segmenter();

/** In order of preference. */
const BREAK_SEQUENCES = ['\n', '. ', '! ', '? ', ' '];

export interface TextLimit {
  maxSize: number;
  unit: 'characters' | 'bytes';
}

function measureText(text: string, { unit }: TextLimit): number {
  return unit === 'bytes' ? Buffer.byteLength(text) : text.length;
}

function findSplitIndex(text: string, limit: TextLimit): number {
  let size = 0;
  let endIndex = 0;
  for (const codePoint of text) {
    size += measureText(codePoint, limit);
    if (size > limit.maxSize) break;
    endIndex += codePoint.length;
  }
  for (const sequence of BREAK_SEQUENCES) {
    const breakIndex = text.lastIndexOf(sequence, endIndex - sequence.length);
    if (breakIndex > endIndex / 2) return breakIndex + sequence.length;
  }
  const graphemeIndex = graphemeSegmenter.segment(text).containing(endIndex)?.index ?? 0;
  return graphemeIndex > 0 ? graphemeIndex : endIndex;
}

/** Splits at line, sentence, word or grapheme boundaries. Blank text gives no parts. */
export function splitText(text: string, limit: TextLimit): string[] {
  const parts: string[] = [];
  let remainingText = text.trim();
  while (measureText(remainingText, limit) > limit.maxSize) {
    const splitIndex = findSplitIndex(remainingText, limit);
    parts.push(remainingText.slice(0, splitIndex).trimEnd());
    remainingText = remainingText.slice(splitIndex).trimStart();
  }
  return remainingText ? [...parts, remainingText] : parts;
}

/** Both functions resolve with the platform's message id. */
export interface PartSender {
  textLimit: TextLimit;
  /** Longer text follows the file as its own message. */
  maxCaptionLength: number;
  sendText(text: string): Promise<string>;
  sendFile(file: OutboundFile, caption: string): Promise<string>;
}

export async function sendInParts(
  { messageId, text, file }: OutboundMessage,
  sender: PartSender,
): Promise<SentMessage> {
  const isCaption = file !== undefined && text.length <= sender.maxCaptionLength;
  const sentIds: string[] = [];
  try {
    if (file) sentIds.push(await sender.sendFile(file, isCaption ? text : ''));
    for (const part of isCaption ? [] : splitText(text, sender.textLimit)) {
      sentIds.push(await sender.sendText(part));
    }
  } catch (error) {
    // An automatic retry would repeat the parts that the customer already has.
    if (sentIds.length > 0 && error instanceof MessengerError && error.kind === 'transient') {
      throw new MessengerError(
        'unknown_outcome',
        `messageId ${messageId} failed after ${sentIds.length} parts`,
        { cause: error },
      );
    }
    throw error;
  }
  const [externalMessageId, ...externalPartIds] = sentIds;
  if (externalMessageId === undefined) {
    throw new MessengerError('rejected', `messageId ${messageId} has neither text nor file`);
  }
  return { externalMessageId, externalPartIds };
}
