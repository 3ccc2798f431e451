export { WalkSheetScreen as default } from "~/features/doors/walk-sheet/WalkSheetScreen";
