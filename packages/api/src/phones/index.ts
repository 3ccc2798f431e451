export { readPhones } from "./read-phones";
export { toE164 } from "./to-e164";
