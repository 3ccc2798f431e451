export { forgetNotices, notify, notifyAdmins } from "./notify";
