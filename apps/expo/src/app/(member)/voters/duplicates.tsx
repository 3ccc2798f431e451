export { DuplicatesScreen as default } from "~/features/voters/records/DuplicatesScreen";
