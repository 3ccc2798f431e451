export { DonorsScreen as default } from "~/features/fundraising/donors/DonorsScreen";
