export { AddEmailSheet } from "./AddEmailSheet";
export { ServerChoice } from "./ServerChoice";
