import { z } from "zod";

const BAD_TAG = "Give a language as a BCP 47 tag, such as es or pt-BR.";

export const languageTagSchema = z
  .string()
  .max(35, BAD_TAG)
  .regex(/^[A-Za-z]{2,3}(-[A-Za-z\d]{1,8})*$/, BAD_TAG)
  .overwrite((tag) => tag.replace(/^\w+/, (base) => base.toLowerCase()));
