export { QuestionsForm } from "./QuestionsForm";
export { EXAMPLE_VOTER, scriptToPractice } from "./practice";
export { ScriptAids } from "./ScriptAids";
export { ScriptForm } from "./ScriptForm";
export { ScriptLanguages, useReading } from "./ScriptLanguage";
export { ScriptText } from "./ScriptText";
export { useMergeValues } from "./use-merge-values";
export { VoicemailText } from "./VoicemailText";
export { ShownColumns } from "./ShownColumns";
