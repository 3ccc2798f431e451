export { useResumeInterruptedCall } from "./session/interrupted-call";
