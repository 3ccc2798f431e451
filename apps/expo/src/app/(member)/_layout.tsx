export { MemberLayout as default } from "~/features/navigation/MemberLayout";
