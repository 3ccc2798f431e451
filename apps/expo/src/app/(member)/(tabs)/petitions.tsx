export { PetitionsScreen as default } from "~/features/petitions/PetitionsScreen";
