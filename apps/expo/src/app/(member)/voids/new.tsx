export { NewVoidScreen as default } from "~/features/voids/NewVoidScreen";
