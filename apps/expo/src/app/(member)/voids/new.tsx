export { NewVoidScreen as default } from "~/features/contacts/voids/NewVoidScreen";
