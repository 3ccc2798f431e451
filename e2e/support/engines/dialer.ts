import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

export interface Dialer {
  dialled: string[];
  /** Sends a page's `tel:` links here. expo-linking opens one by giving `location` the text of a `URL`. */
  script: string;
  stop: () => void;
}

/** Stands in for a phone's dialer. As there, the page starts to navigate and then stays, here on an empty reply. */
export async function startDialer(): Promise<Dialer> {
  const dialled: string[] = [];
  const server = createServer((request, response) => {
    dialled.push(request.url!.slice(1));
    response.writeHead(204).end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return {
    dialled,
    script: `URL.prototype.toString = function () {
      return (this.protocol === "tel:" ? "http://127.0.0.1:${port}/" : "") + this.href;
    };`,
    stop: () => void server.close(),
  };
}
