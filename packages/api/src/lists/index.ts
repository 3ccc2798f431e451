export { readListOrdinals } from "../voter-index";
export { dropFromLists } from "./drop-from-lists";
export { readList } from "./read-lists";
export { saveList } from "./save-list";
