/** The no-break space keeps the dot from starting a line. */
export const LABEL_SEPARATOR = "\u00a0· ";

/** Omits absent and empty labels. */
export function joinLabels(labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(LABEL_SEPARATOR);
}
