/** Omits absent and empty labels. */
export function joinLabels(labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(" · ");
}
