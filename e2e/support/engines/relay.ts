import { once } from "node:events";
import type { AddressInfo, Socket } from "node:net";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

export interface Relay {
  url: string;
  setOffline: (isOffline: boolean) => void;
  stop: () => void;
}

/** The network between a browser and the server, which WebDriver cannot cut. Its own port also gives the page empty storage. */
export async function startRelay(serverUrl: string): Promise<Relay> {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () =>
      sockets.delete(socket),
    );
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");

  function setOffline(isOffline: boolean): void {
    isCut = isOffline;
    if (isCut) for (const socket of sockets) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    setOffline,
    stop() {
      setOffline(true);
      relay.close();
    },
  };
}
