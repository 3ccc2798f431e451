export { ScriptEditorScreen as default } from "~/features/scripts/editor/ScriptEditorScreen";
