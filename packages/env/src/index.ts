export {
  isLoopback,
  isPrivateToThisMachine,
  localUrl,
  readSettings,
  type Settings,
} from "./read-settings";
export { loadSecretKey, SECRET_KEY_FILE } from "./secret-key";
export { settingsRegistry } from "./registry";
