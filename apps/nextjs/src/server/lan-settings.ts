import { networkInterfaces } from "node:os";

import { isLocalHost } from "@field/rules/platform/local-network";

/** The settings that `--lan` stands for: listen everywhere, and put this computer's Wi-Fi address in invite links. */
export function lanSettings(port: number): {
  HOST: string;
  PUBLIC_URL: string;
} {
  const addresses = Object.entries(networkInterfaces())
    // Containers and tunnels have private addresses that no phone in the room can reach.
    .filter(
      ([name]) => !/^(docker|br-|veth|virbr|utun|tun|vEthernet)/.test(name),
    )
    .flatMap(([, each]) => each ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  const address = addresses.find(isLocalHost) ?? addresses[0];
  if (!address)
    throw new Error(
      "This computer is not on a network. Join the room's Wi-Fi and start again.",
    );
  return { HOST: "0.0.0.0", PUBLIC_URL: `http://${address}:${port}` };
}
