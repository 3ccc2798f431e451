export { CALL_ID } from "./call-id";
