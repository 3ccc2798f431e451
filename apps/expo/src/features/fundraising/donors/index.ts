export { DonorHistory } from "./detail/DonorHistory";
export { DonorSummary } from "./detail/DonorSummary";
export { optionsOf } from "./options-of";
export { refreshDonors } from "./refresh-donors";
export { DonorSearchFields } from "./search/DonorSearchFields";
