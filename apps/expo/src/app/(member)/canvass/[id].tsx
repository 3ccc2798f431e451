export { CanvassScreen as default } from "~/features/canvass/CanvassScreen";
