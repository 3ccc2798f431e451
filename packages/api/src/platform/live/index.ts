export {
  changed,
  changedIn,
  endWindows,
  progressed,
  publish,
  rooms,
} from "./publish";
export { type LiveWindow, openWindow } from "./windows";
