export type IdentityService = Record<string, never>;

export function createIdentityService(_apiUrl: string): IdentityService {
  throw new Error("STUB");
}
