/** Encodes data as JSON inside a tag. `<` is escaped, so no text in data can open or close a tag. */
export function formatDataSection(tagName: string, data: unknown): string {
  return `<${tagName}>${JSON.stringify(data).replaceAll('<', '\\u003c')}</${tagName}>`;
}
