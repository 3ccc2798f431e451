export { SignInLinkScreen as default } from "~/features/onboarding/join/SignInLinkScreen";
