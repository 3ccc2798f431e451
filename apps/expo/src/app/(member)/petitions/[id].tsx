export { PetitionScreen as default } from "~/features/petitions/review/PetitionScreen";
