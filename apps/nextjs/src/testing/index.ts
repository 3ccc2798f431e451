export { createSite } from "../server/site";
export { freePort } from "./free-port";
export { seedInstallation, type Installation } from "./seed-installation";
export { runCommand, spawnServer, type ServerProcess } from "./spawn-server";
