import type { Services } from "../platform/services";

/**
 * The same services, except that the first transaction to run `statement` commits and then loses its
 * connection, so that its caller sees a failure. With `staysDown` every later one fails too, as after a crash.
 */
export function losingCommit(
  services: Services,
  statement: RegExp,
  { staysDown = false } = {},
): Services {
  const { pool } = services.database;
  let lost = false;
  const connect = async () => {
    if (lost && staysDown) throw new Error("Connection terminated");
    const client = await pool.connect();
    let doomed = false;
    const query = async (
      given: string | { text: string },
      values?: unknown[],
    ) => {
      const text = typeof given === "string" ? given : given.text;
      const result = await client.query(given, values);
      doomed ||= !lost && statement.test(text);
      if (!doomed || !text.endsWith("commit")) return result;
      lost = true;
      throw new Error("Connection terminated");
    };
    const release = (broken?: boolean) => client.release(broken);
    return { query, release };
  };
  return {
    ...services,
    database: {
      ...services.database,
      pool: Object.assign(Object.create(pool) as typeof pool, { connect }),
    },
  };
}
