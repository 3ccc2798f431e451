import { once } from "node:events";
import { connect, createServer } from "node:net";
import type { AddressInfo, Socket } from "node:net";

export interface FlakyLink {
  port: number;
  /** While down, open connections are cut and new ones refused. */
  setDown: (down: boolean) => void;
  close: () => void;
}

/** A loopback relay to a test's own database, which the test can cut. */
export async function startFlakyLink(target: URL): Promise<FlakyLink> {
  const open = new Set<Socket>();
  let isDown = false;
  const relay = createServer((client) => {
    if (isDown) return void client.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      open.add(from);
      from
        .on("error", () => to.destroy())
        .on("close", () => open.delete(from) && to.destroy());
      from.pipe(to);
    }
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  const setDown = (down: boolean): void => {
    isDown = down;
    if (down) for (const socket of open) socket.destroy();
  };
  return {
    port: (relay.address() as AddressInfo).port,
    setDown,
    close: () => {
      setDown(true);
      relay.close();
    },
  };
}
