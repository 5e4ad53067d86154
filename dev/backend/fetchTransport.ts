import { ApiError, type Transport } from "@twotide/contracts";

type FetchPath = (path: string, init: RequestInit) => Response | Promise<Response>;

/** `fetchPath` is typically Hono's `app.request`. */
export function createFetchTransport(fetchPath: FetchPath, token?: string): Transport {
  return async ({ method, path, body }) => {
    const headers = new Headers();
    if (token) headers.set("Authorization", `Bearer ${token}`);
    if (body !== undefined) headers.set("Content-Type", "application/json");

    const response = await fetchPath(path, {
      method,
      headers,
      body: JSON.stringify(body),
      redirect: "manual",
    });
    const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  };
}

export function createHttpTransport(baseUrl: string, token?: string): Transport {
  const transport = createFetchTransport((path, init) => fetch(baseUrl + path, init), token);
  return (request) => transport(request).catch(() => Promise.reject(new ApiError(null)));
}
