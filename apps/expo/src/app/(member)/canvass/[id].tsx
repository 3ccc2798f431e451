export { CanvassScreen as default } from "~/features/doors/canvass/CanvassScreen";
