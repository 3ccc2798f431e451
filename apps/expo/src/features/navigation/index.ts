export { AccountGate } from "./AccountGate";
