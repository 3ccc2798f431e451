const PRIVATE_ADDRESS =
  /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME = /^(127\.0\.0\.1|localhost|[\w.-]+\.local)$/;

/** Whether a host can be reached only from its own network. */
export function isLocalHost(host: string): boolean {
  return PRIVATE_ADDRESS.test(host) || LOCAL_NAME.test(host);
}
