export { fundraisingFigures } from "./fundraising-figures";
