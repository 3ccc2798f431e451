export { ScriptEditorScreen as default } from "~/features/contacts/scripts/editor/ScriptEditorScreen";
