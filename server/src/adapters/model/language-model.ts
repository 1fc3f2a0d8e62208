export interface ModelRequest {
  /** Text that stays the same between calls, so that the model server can cache it as a prefix. */
  systemPrompt: string;
  userPrompt: string;
  /** The JSON Schema that the output must follow. */
  outputFormat: { name: string; schema: Record<string, unknown> };
  signal: AbortSignal;
}

export interface ModelCompletion {
  /** Unvalidated. It can contain reasoning tags and code fences. */
  text: string;
  /** True if generation stopped at the token limit. */
  isTruncated: boolean;
}

export interface LanguageModel {
  /** Makes one attempt. Rejects with a ModelError, or with `signal.reason` after an abort. */
  createCompletion(request: ModelRequest): Promise<ModelCompletion>;
}

/** Another attempt can succeed after `unavailable` and `invalid_output`, but not after `rejected`. */
type ModelErrorKind = 'unavailable' | 'rejected' | 'invalid_output';

export class ModelError extends Error {
  override readonly name = 'ModelError';
  readonly kind: ModelErrorKind;

  constructor(kind: ModelErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}
