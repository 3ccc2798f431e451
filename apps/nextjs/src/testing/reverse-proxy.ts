import { execFileSync, spawn, spawnSync } from "node:child_process";
import type { ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import {
  chmodSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { globalAgent } from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";
import { Agent, getGlobalDispatcher, setGlobalDispatcher } from "undici";

import { eventually } from "@field/api/testing";

import { DEPLOY_FOLDER } from "../server/locations";

export const hasNginx: boolean = spawnSync("nginx", ["-v"]).status === 0;
export const hasCaddy: boolean = spawnSync("caddy", ["version"]).status === 0;

export interface ReverseProxy {
  /** The file of the certificate that a client must trust. */
  authority: string;
  log: () => string;
  stop: () => Promise<void>;
}

export function readExample(name: string): string {
  return readFileSync(path.join(DEPLOY_FOLDER, name), "utf8");
}

/** Until the proxy stops, this process's `fetch` and `https` trust it. */
async function running(
  proxy: ChildProcessWithoutNullStreams,
  folder: string,
  port: string,
  certificate: string,
): Promise<ReverseProxy> {
  const authority = path.join(folder, certificate);
  const exited = once(proxy, "exit");
  const usual = getGlobalDispatcher();
  let log = "";
  proxy.stderr.on("data", (chunk: Buffer) => (log += String(chunk)));
  await eventually(async () => {
    if (proxy.exitCode !== null) throw new Error(`The proxy stopped: ${log}`);
    if (!existsSync(authority)) return false;
    const ca = (globalAgent.options.ca = readFileSync(authority));
    setGlobalDispatcher(new Agent({ connect: { ca } }));
    return fetch(`https://127.0.0.1:${port}/health`).catch(() => false);
  });
  return {
    authority,
    log: () => log,
    stop: async () => {
      setGlobalDispatcher(usual);
      delete globalAgent.options.ca;
      proxy.kill();
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}

/** Runs Caddy with the documented example, changed only in its addresses and in using Caddy's own authority. */
export function startCaddy(
  port: string,
  upstreams: string[],
): Promise<ReverseProxy> {
  const folder = mkdtempSync(path.join(tmpdir(), "campaign-field-caddy-"));
  const options = [
    "local_certs",
    "skip_install_trust",
    "admin off",
    "auto_https disable_redirects",
    "default_bind 127.0.0.1",
  ];
  writeFileSync(
    path.join(folder, "Caddyfile"),
    readExample("Caddyfile")
      .replace(
        "127.0.0.1:3000",
        upstreams.map((url) => new URL(url).host).join(" "),
      )
      .replace("field.example.org", `https://127.0.0.1:${port}`)
      .replace("{", ["{", ...options].join("\n")),
  );
  const caddy = spawn("caddy", ["run"], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, NODE_ENV: "test" },
  });
  return running(
    caddy,
    folder,
    port,
    ".local/share/caddy/pki/authorities/local/root.crt",
  );
}

/** Runs nginx with the documented example, changed only in its addresses and its certificate, which is self-signed. */
export function startNginx(
  port: string,
  upstreams: string[],
  edit = (example: string): string => example,
): Promise<ReverseProxy> {
  const folder = mkdtempSync(path.join(tmpdir(), "campaign-field-nginx-"));
  chmodSync(folder, 0o755);
  execFileSync(
    "openssl",
    "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem".split(
      " ",
    ),
    { cwd: folder, stdio: "ignore" },
  );
  const example = edit(readExample("nginx.conf"))
    .replace(
      "server 127.0.0.1:3000;",
      upstreams.map((url) => `server ${new URL(url).host};`).join("\n"),
    )
    .replace("listen 443", `listen 127.0.0.1:${port}`)
    .replaceAll("/etc/letsencrypt/live/field.example.org", folder);
  const temporaryPaths = [
    "client_body",
    "proxy",
    "fastcgi",
    "uwsgi",
    "scgi",
  ].map((kind) => `${kind}_temp_path ${kind};`);
  writeFileSync(
    path.join(folder, "nginx.conf"),
    `daemon off; pid nginx.pid; events {} http { ${temporaryPaths.join(" ")}\n${example} }`,
  );
  const nginx = spawn("nginx", [
    "-p",
    folder,
    "-c",
    "nginx.conf",
    "-e",
    "stderr",
  ]);
  return running(nginx, folder, port, "fullchain.pem");
}
