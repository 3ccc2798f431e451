export { SignInScreen as default } from "~/features/team/auth/SignInScreen";
