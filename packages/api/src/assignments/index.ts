export {
  assignmentsOf,
  giveWork,
  openWork,
  withdrawWork,
  type OpenWork,
} from "./member-work";
