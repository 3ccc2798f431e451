export { MemberPicker } from "./MemberPicker";
export { useAssigneeEdit } from "./use-assignee-edit";
