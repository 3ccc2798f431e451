export { AllTurfsScreen as default } from "~/features/doors/turfs/AllTurfsScreen";
