export { CALL_ID } from "./call-id";
export { warmReportsChore } from "./open-report";
