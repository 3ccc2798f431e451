export { abandonedUploadsChore, importJob } from "./import-job";
export { readDate } from "./cells/read-date";
