import type { FakeStates } from "../fakes/createFakes";

export const PREVIEW_TOKEN_KEY = "preview/token";

/** The browser preview takes these as JSON in its `options` query parameter. */
export type PreviewOptions = { apiUrl?: string; hasTestLogins?: boolean; fakeStates?: FakeStates };

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return JSON.parse(new URLSearchParams(queryString).get("options") ?? "{}");
}

export function formatPreviewOptions(options: PreviewOptions): string {
  return `?${new URLSearchParams({ options: JSON.stringify(options) })}`;
}
