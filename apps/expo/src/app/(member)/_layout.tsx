export { MemberLayout as default } from "~/features/overview/navigation/MemberLayout";
