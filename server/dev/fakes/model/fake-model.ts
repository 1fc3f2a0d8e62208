import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  ModelError,
  type LanguageModel,
  type ModelCompletion,
  type ModelRequest,
} from '../../../src/adapters/model/language-model.ts';
import { EMPTY_REPLY_OUTPUT } from '../../../src/modules/assistant/reply/reply-output.ts';
import { createDefaultOutput } from './default-output.ts';

export const FAKE_MODEL_MODES = ['normal', 'uncertain', 'slow', 'down', 'invalid'] as const;
export type FakeModelMode = (typeof FAKE_MODEL_MODES)[number];

/** Longer than the reply deadline. */
const SLOW_MODE_DELAY_MS = 20_000;

export interface HeldCall {
  /** Resolves when the model has received the call. */
  started: Promise<unknown>;
  release(): void;
}

export interface FakeModel extends LanguageModel {
  mode: FakeModelMode;
  readonly requests: ModelRequest[];
  /** Scripts the output of the next unscripted call. Omitted reply fields get neutral values. */
  enqueueOutput(output: Record<string, unknown>): void;
  /** Scripts the raw text of the next unscripted call. */
  enqueueCompletion(completion: { text: string; isTruncated?: boolean }): void;
  enqueueError(error: ModelError): void;
  /** Suspends the next call until it is released or its signal aborts. */
  holdNextCall(): HeldCall;
  /** Restores the normal mode, and clears the script and the recorded requests. */
  reset(): void;
}

function toCompletion(output: object): ModelCompletion {
  return { text: JSON.stringify(output), isTruncated: false };
}

function createModeResult(
  mode: FakeModelMode,
  request: ModelRequest,
): ModelCompletion | ModelError {
  switch (mode) {
    case 'down':
      return new ModelError('unavailable', 'fake model mode is "down"');
    case 'invalid':
      return { text: 'Sure! Here is my answer in plain text.', isTruncated: false };
    case 'uncertain':
      return toCompletion({ ...createDefaultOutput(request), isUncertain: true });
    case 'slow':
    case 'normal':
      return toCompletion(createDefaultOutput(request));
  }
}

export function createFakeModel(): FakeModel {
  const scriptedResults: (ModelCompletion | ModelError)[] = [];
  const holds: ((signal: AbortSignal) => Promise<unknown>)[] = [];

  const model: FakeModel = {
    mode: 'normal',
    requests: [],

    async createCompletion(request) {
      const { signal } = request;
      signal.throwIfAborted();
      model.requests.push(request);
      const result = scriptedResults.shift() ?? createModeResult(model.mode, request);

      await holds.shift()?.(signal);
      if (model.mode === 'slow') await delay(SLOW_MODE_DELAY_MS, undefined, { signal });
      signal.throwIfAborted();
      if (result instanceof ModelError) throw result;
      return result;
    },

    enqueueOutput(output) {
      scriptedResults.push(toCompletion({ ...EMPTY_REPLY_OUTPUT, ...output }));
    },

    enqueueCompletion({ text, isTruncated = false }) {
      scriptedResults.push({ text, isTruncated });
    },

    enqueueError(error) {
      scriptedResults.push(error);
    },

    holdNextCall() {
      const emitter = new EventEmitter();
      const released = once(emitter, 'release');
      holds.push((signal) => {
        emitter.emit('start');
        return Promise.race([released, once(signal, 'abort')]);
      });
      return { started: once(emitter, 'start'), release: () => emitter.emit('release') };
    },

    reset() {
      model.mode = 'normal';
      model.requests.length = 0;
      scriptedResults.length = 0;
      holds.length = 0;
    },
  };
  return model;
}
