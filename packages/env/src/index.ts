export {
  isLoopback,
  isPrivateToThisMachine,
  localUrl,
  readSettings,
  type Settings,
} from "./read-settings";
export { loadSecretKey } from "./secret-key";
export { settingsRegistry } from "./registry";
