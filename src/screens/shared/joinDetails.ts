/** Joins independent facts, as in "3 parts · Urban heat islands". */
export function joinDetails(...details: Array<string | null | undefined | false>): string {
  return details.filter(Boolean).join(' · ');
}
