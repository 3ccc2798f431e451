export { ContactRow } from "./ContactRow";
export { QualityBadge } from "./QualityBadge";
export { SupportPicker } from "./SupportPicker";
export { ContactProgress } from "./ContactProgress";
