export { ElectionsScreen as default } from "~/features/voters/elections/ElectionsScreen";
