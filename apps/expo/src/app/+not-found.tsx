export { NotFoundScreen as default } from "~/features/overview/navigation/NotFoundScreen";
