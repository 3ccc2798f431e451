import { initTRPC } from "@trpc/server";
import { z } from "zod";

import { CHANGES_IGNORED_HEADER } from "@field/validators/platform/repeat-options";

import type { RequestContext } from "../context";
import { describeZodError, refuse } from "../errors";
import type { Upload } from "../files/receive-upload";
import type { Membership, SignedInUser } from "../identify";
import type { ProcedureMeta } from "../trpc";
import type { Once } from "./once";
import { Receipt } from "./receipt";
import type { Kept } from "./receipt";

const { procedure } = initTRPC
  .context<RequestContext & { user: SignedInUser; member?: Membership }>()
  .meta<ProcedureMeta>()
  .create({ isDev: false });

const repeatableSchema = z.object({
  requestId: z
    .uuid()
    .describe("A random UUID. Repeating it gives the first reply.")
    .optional(),
});
type Repeatable = z.infer<typeof repeatableSchema>;
type Details = Record<string, unknown>;

/** Ends a request early, wherever it turns out to be a repeat. */
class AlreadyAnswered extends Error {
  constructor(readonly reply: Kept) {
    super("This request has been answered.");
  }
}

function answeringRepeats(correctable: boolean) {
  return procedure
    .meta({ creates: true })
    .use(async ({ ctx, meta, path, next }) => {
      const { services, user, member } = ctx;
      let receipt: Receipt | undefined;
      let changesIgnored = false;
      const valueOf = ({ value, differs }: Kept): unknown => {
        changesIgnored ||= differs;
        return value;
      };

      const recognize = async (given: Details): Promise<void> => {
        const { data, error } = repeatableSchema.safeParse(given);
        if (error) throw refuse("BAD_REQUEST", describeZodError(error));
        if (!data.requestId) return;
        const target = meta?.route?.path.replace(
          /\{(\w+)\}/g,
          (_, key: string) => String(given[key]),
        );
        receipt = new Receipt(
          services,
          [user.id, member?.campaignId, path, target, data.requestId],
          given,
        );
        if (correctable) return;
        const reply = await receipt.read(services.database, "reply");
        if (reply) throw new AlreadyAnswered(reply);
      };

      const once: Once = (work) => async (scope) => {
        type Made = Awaited<ReturnType<typeof work>>;
        if (!receipt) return work(scope);
        await receipt.lock(scope);
        const earlier = await receipt.read(scope, "made");
        if (earlier && !correctable) return valueOf(earlier) as Made;
        const made = await work(scope, earlier?.value as Made | undefined);
        await receipt.keep(scope, "made", made, scope.campaignId);
        return made;
      };

      const result = await next({ ctx: { once, recognize } });
      const first = result.ok
        ? !correctable &&
          (await receipt?.keep(
            services.database,
            "reply",
            result.data,
            member?.campaignId,
          ))
        : result.error.cause instanceof AlreadyAnswered &&
          result.error.cause.reply;
      if (!first) return result;
      const data = valueOf(first);
      ctx.setHeader(CHANGES_IGNORED_HEADER, String(changesIgnored));
      return { ...result, ok: true, data };
    });
}

/**
 * The input of a route that creates something, with `requestId` added: `.concat(creating(schema))`.
 * The route wraps its creating transaction in `ctx.once`.
 */
export function creating<Schema extends z.ZodObject>(
  schema: Schema,
  { correctable = false } = {},
) {
  const extended = schema.safeExtend(repeatableSchema.shape);
  // A route with no fields of its own may be called with no body.
  const input = Object.keys(schema.shape).length
    ? extended
    : extended.prefault({});
  return answeringRepeats(correctable)
    .input(
      input as unknown as z.ZodType<
        z.output<Schema>,
        keyof Schema["shape"] extends never
          ? Repeatable | undefined
          : z.input<Schema> & Repeatable
      >,
    )
    .use(async ({ ctx, input, next }) => {
      const { requestId: _, ...details } = input as Details;
      await ctx.recognize(input);
      return next({ input: details });
    });
}

export type UnlessRepeated = <File>(
  upload: Upload<File> | Promise<Upload<File>>,
) => Promise<Upload<File>>;

/** The same for an upload, whose `requestId` is a field of its form. The route passes the upload through `ctx.unlessRepeated`. */
export const creatingFromUpload = answeringRepeats(false).use(
  ({ ctx, getRawInput, next }) => {
    const unlessRepeated: UnlessRepeated = async (receiving) => {
      const upload = await receiving;
      const inPath = (await getRawInput()) as Details | undefined;
      await ctx.recognize({ ...upload.fields, ...inPath, file: upload.name });
      return upload;
    };
    return next({ ctx: { unlessRepeated } });
  },
);
