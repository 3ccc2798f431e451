export { settleVoidsChore } from "./settle-void";
