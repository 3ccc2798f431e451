export { KeptColumnsScreen as default } from "~/features/voters/records/KeptColumnsScreen";
