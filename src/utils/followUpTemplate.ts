export interface TextSelection {
  start: number;
  end: number;
}

interface TemplatePart {
  text: string;
  /** Set if `text` is a placeholder such as `{customer}`. */
  variableName?: string;
}

/** Accepts the spellings that the server accepts: `{ Customer }` and `{{customer}}`. */
const PLACEHOLDER_PATTERN = /(\{+[^{}]*\}+)/g;

export function splitTemplate(template: string): TemplatePart[] {
  return template
    .split(PLACEHOLDER_PATTERN)
    .map((text, index) =>
      index % 2 === 0
        ? { text }
        : { text, variableName: text.replace(/[{}]/g, '').trim().toLowerCase() },
    );
}

/** A placeholder without an entry in `values` stays as it was typed. */
export function fillTemplate(template: string, values: ReadonlyMap<string, string>): string {
  return splitTemplate(template)
    .map(({ text, variableName = '' }) => values.get(variableName) ?? text)
    .join('');
}

/** Moves an index that lies inside a placeholder to the end of that placeholder. */
function skipPlaceholder(template: string, index: number): number {
  for (const match of template.matchAll(PLACEHOLDER_PATTERN)) {
    const endIndex = match.index + match[0].length;
    if (match.index < index && index < endIndex) {
      return endIndex;
    }
  }
  return index;
}

/** Replaces `selection` with a placeholder, set off by a space from an adjacent word. */
export function insertVariable(
  template: string,
  selection: TextSelection,
  variableName: string,
): { template: string; caretIndex: number } {
  const textBefore = template.slice(0, skipPlaceholder(template, selection.start));
  const textAfter = template.slice(skipPlaceholder(template, selection.end));
  const leadingSpace = /[^\s(]$/.test(textBefore) ? ' ' : '';
  const trailingSpace = /^[^\s.,!?:;)]/.test(textAfter) ? ' ' : '';
  const textUpToCaret = `${textBefore}${leadingSpace}{${variableName}}`;
  return {
    template: `${textUpToCaret}${trailingSpace}${textAfter}`,
    caretIndex: textUpToCaret.length,
  };
}
