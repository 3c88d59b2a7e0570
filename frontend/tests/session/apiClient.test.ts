import { once } from "node:events";
import { createServer } from "node:http";

import { apiClient, setApiUrl } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
}

beforeAll(() => {
  apiClient.defaults.proxy = false;
});

afterEach(() => {
  server.close().closeAllConnections();
});

it("reports a server that does not respond as a timeout", async () => {
  await startServer(() => {});

  await expect(apiClient.get("/", { timeout: 20 })).rejects.toMatchObject({ code: "timeout" });
});

it("reports a broken connection as offline", async () => {
  await startServer((request) => request.destroy());

  await expect(apiClient.get("/")).rejects.toMatchObject({ code: "offline", status: undefined });
});

it("reports a proxy's error page as a server error", async () => {
  await startServer((_request, response) => response.writeHead(502).end("<h1>Bad Gateway</h1>"));

  await expect(apiClient.get("/")).rejects.toMatchObject({ code: "server_error", status: 502 });
});

it("exposes the code and parameters of an error body", async () => {
  const body = { code: "too_many_pages", message: "Too long", params: { count: 8, limit: 6 } };
  await startServer((_request, response) => response.writeHead(422).end(JSON.stringify(body)));

  await expect(apiClient.get("/")).rejects.toMatchObject({
    code: "too_many_pages",
    params: { count: 8, limit: 6 },
    status: 422,
  });
});

it("fetches every page from the API's own origin", async () => {
  const pagesByUrl = {
    "/cvs?q=a": { results: [1, 2], next: "http://backend.invalid/cvs?q=a&cursor=b%3D" },
    "/cvs?q=a&cursor=b%3D": { results: [3], next: null },
  };
  await startServer(({ url }, response) => response.end(JSON.stringify(pagesByUrl[url])));

  expect(await fetchAllPages("/cvs", { q: "a" })).toEqual([1, 2, 3]);
});
