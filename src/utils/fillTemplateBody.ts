/** Replaces `{{1}}`, `{{2}}` and so on. A placeholder without a value reads "[1]", "[2]". */
export function fillTemplateBody(body: string, parameters: string[] = []): string {
  return body.replace(/\{\{(\d+)\}\}/g, (_placeholder, position: string) => {
    const value = parameters[Number(position) - 1]?.trim() ?? '';
    return value === '' ? `[${position}]` : value;
  });
}
