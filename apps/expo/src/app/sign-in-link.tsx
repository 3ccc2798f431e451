export { SignInLinkScreen as default } from "~/features/join/SignInLinkScreen";
