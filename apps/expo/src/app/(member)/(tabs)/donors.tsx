export { DonorsScreen as default } from "~/features/donors/DonorsScreen";
