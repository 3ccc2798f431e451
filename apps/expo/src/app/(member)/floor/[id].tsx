export { FloorScreen as default } from "~/features/phone/floor/FloorScreen";
