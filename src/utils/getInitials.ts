/** Returns the first letters of the first two words of `name`, or '' if it has no letter. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
