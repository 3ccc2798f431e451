export { abandonedUploadsChore, importJob } from "./import-job";
