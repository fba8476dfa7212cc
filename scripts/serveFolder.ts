import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import handler from "serve-handler";

/** A plain static server, with no rewrites, on a free port of this computer. */
export async function serveFolder(folder: string): Promise<{ url: string; close(): void }> {
  const server = createServer((request, response) =>
    handler(request, response, { public: folder }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
