export { deleteUnownedFiles } from "./delete-unowned-files";
export { csvDownload, fileDownload, type CsvCell } from "./downloads";
export {
  receiveUpload,
  receiveWholeUpload,
  type Upload,
} from "./receive-upload";
export { deleteFile, readFile, storeFile } from "./stored-files";
