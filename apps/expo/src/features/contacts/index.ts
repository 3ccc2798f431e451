export { ContactRow, type Contact } from "./ContactRow";
export { QualityBadge } from "./QualityBadge";
export { SupportPicker } from "./SupportPicker";
export { ContactProgress } from "./ContactProgress";
