export { petitionWork } from "./petition-work";
export { voidSignatures } from "./void-signatures";
