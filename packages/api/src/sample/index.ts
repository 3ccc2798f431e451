export { unfinishedSamplesChore } from "./unfinished-samples-chore";
