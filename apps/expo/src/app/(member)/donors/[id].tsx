export { DonorScreen as default } from "~/features/donors/detail/DonorScreen";
