export { admitMember } from "./admit-member";
