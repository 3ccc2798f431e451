export { petitionWork } from "./petition-work";
