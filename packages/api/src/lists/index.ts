export { readListOrdinals } from "../voter-index";
export { dropFromLists } from "./drop-from-lists";
export { readList, readLists } from "./read-lists";
export { saveList } from "./save-list";
