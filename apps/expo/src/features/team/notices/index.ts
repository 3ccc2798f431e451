export { NoticeList } from "./NoticeList";
export { useNoticeAlerts } from "./use-notice-alerts";
