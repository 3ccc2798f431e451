export { DonorScreen as default } from "~/features/fundraising/donors/detail/DonorScreen";
