export { MemberPicker } from "./MemberPicker";
