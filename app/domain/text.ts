/** Counts as the server does; `length` would count most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join('');
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Orders by code unit, which is chronological for ISO dates. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
