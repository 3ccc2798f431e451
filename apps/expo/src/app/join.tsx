export { JoinScreen as default } from "~/features/onboarding/join/JoinScreen";
