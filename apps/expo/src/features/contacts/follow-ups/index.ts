export { MyFollowUps } from "./MyFollowUps";
