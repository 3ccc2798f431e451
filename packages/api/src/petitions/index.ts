export { addSignature } from "./add-signature";
export { createPetition } from "./save-petition";
export { voidSignatures } from "./rejudge-signatures";
