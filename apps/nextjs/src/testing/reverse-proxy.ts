import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import {
  chmodSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { eventually } from "@field/api/testing";

export const hasNginx: boolean = spawnSync("nginx", ["-v"]).status === 0;

/** Runs nginx with the documented example, changed only in its addresses and its certificate, which is self-signed. */
export async function startReverseProxy(
  port: string,
  upstreams: string[],
): Promise<{ certificate: string; stop: () => Promise<void> }> {
  const folder = mkdtempSync(path.join(tmpdir(), "campaign-field-nginx-"));
  chmodSync(folder, 0o755);
  execFileSync(
    "openssl",
    "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem".split(
      " ",
    ),
    { cwd: folder, stdio: "ignore" },
  );
  const example = readFileSync(
    new URL("../../../../deploy/nginx.conf", import.meta.url),
    "utf8",
  )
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
  const nginx = spawn(
    "nginx",
    ["-p", folder, "-c", "nginx.conf", "-e", "error.log"],
    { stdio: "inherit" },
  );
  await eventually(
    () => Promise.resolve(existsSync(path.join(folder, "nginx.pid"))),
    20_000,
  );
  return {
    certificate: readFileSync(path.join(folder, "fullchain.pem"), "utf8"),
    stop: async () => {
      nginx.kill();
      await once(nginx, "exit");
      rmSync(folder, { recursive: true });
    },
  };
}
