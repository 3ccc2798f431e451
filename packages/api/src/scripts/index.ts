export { loadScript, loadScriptVersions } from "./load-script";
