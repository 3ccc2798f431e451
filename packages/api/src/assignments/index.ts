export { giveWork, openWork, withdrawWork } from "./member-work";
