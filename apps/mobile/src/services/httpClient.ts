import { ApiError, type ApiRequest, type Transport } from "@twotide/contracts";
import axios from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = {
  sendRequest: (request: ApiRequest, token: string | null) => ReturnType<Transport>;
};

export function createHttpClient(apiUrl: string): HttpClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  return {
    async sendRequest({ method, path, body }, token) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      try {
        const response = await client.request({ method, url: path, data: body, headers });
        return { status: response.status, body: response.data };
      } catch {
        // An axios error holds the request's token and body, so it is not kept as the cause.
        throw new ApiError(null);
      }
    },
  };
}
