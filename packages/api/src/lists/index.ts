export { readListOrdinals } from "../voter-index";
export { readList, readLists } from "./read-lists";
export { saveList } from "./save-list";
