import { type ApiClient, createApiClient, errorResponseSchema } from "@twotide/contracts";

import type { HttpClient } from "../services/httpClient";

type AuthorizedApiOptions = {
  http: HttpClient;
  getToken: () => string | null;
  onSessionEnded: (refusedToken: string) => void;
};

export function createAuthorizedApi({
  http,
  getToken,
  onSessionEnded,
}: AuthorizedApiOptions): ApiClient {
  return createApiClient(async (request) => {
    const token = getToken();
    const response = await http.sendRequest(request, token);
    // A 401 from a proxy or a captive portal has another body, and must not end the session.
    if (token && response.status === 401 && errorResponseSchema.safeParse(response.body).success) {
      onSessionEnded(token);
    }
    return response;
  });
}
