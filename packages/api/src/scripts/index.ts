export { loadScript, loadScriptVersions } from "./load-script";
export { createScript } from "./save-script";
