export { deleteAccount } from "./delete-account";
export { signOut } from "./sign-out";
