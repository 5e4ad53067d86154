/** Spanish month and weekday names are lower case, so a heading needs this. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
