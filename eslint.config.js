export { default } from "@field/eslint-config";
