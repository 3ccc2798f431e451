export { createSite } from "../server/site";
export { seedInstallation, type Installation } from "./seed-installation";
export {
  freePort,
  runCommand,
  spawnServer,
  type ServerProcess,
} from "./spawn-server";
