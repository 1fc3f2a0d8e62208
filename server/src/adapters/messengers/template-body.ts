const PLACEHOLDER_PATTERN = /\{\{(\d+)\}\}/g;

export function countTemplateParameters(body: string): number {
  return new Set(body.match(PLACEHOLDER_PATTERN)).size;
}

/** Returns the text that the customer reads. */
export function renderTemplateBody(body: string, parameters: string[]): string {
  return body.replace(
    PLACEHOLDER_PATTERN,
    (_placeholder, position: string) => parameters[Number(position) - 1] ?? '',
  );
}
