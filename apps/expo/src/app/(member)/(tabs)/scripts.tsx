export { ScriptsScreen as default } from "~/features/scripts/ScriptsScreen";
