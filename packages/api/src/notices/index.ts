export { notify, notifyAdmins } from "./notify";
