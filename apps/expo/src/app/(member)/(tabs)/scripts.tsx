export { ScriptsScreen as default } from "~/features/contacts/scripts/ScriptsScreen";
