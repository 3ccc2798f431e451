import type { Queries } from "./queries";

export interface TableFacts {
  name: string;
  /** True for a table under row-level security; the rest are global. */
  perCampaign: boolean;
  primaryKey: string[];
  columns: string[];
  /** Those whose values have no fixed size. */
  unsizedColumns: string[];
}

const FACTS = `
  select c.relname::text as name, c.relrowsecurity as "perCampaign",
    array(select a.attname::text from pg_constraint k, unnest(k.conkey) with ordinality as key (number, place), pg_attribute a
          where k.conrelid = c.oid and k.contype = 'p' and a.attrelid = c.oid and a.attnum = key.number order by place) as "primaryKey",
    array(select attname::text from pg_attribute where attrelid = c.oid and attnum > 0 and not attisdropped order by attnum) as columns,
    array(select attname::text from pg_attribute where attrelid = c.oid and attlen = -1 and not attisdropped) as "unsizedColumns",
    array(select confrelid::regclass::text from pg_constraint where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as parents
  from pg_class c where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' order by 1`;

/** Every table, read from the database itself so that none is missed. A table comes after those that it refers to. */
export async function listTables(queries: Queries): Promise<TableFacts[]> {
  const tables = await queries.sql<TableFacts & { parents: string[] }>(FACTS);
  const ordered = new Set<TableFacts>();
  const visit = (table: (typeof tables)[number]): void => {
    tables.filter(({ name }) => table.parents.includes(name)).forEach(visit);
    ordered.add(table);
  };
  tables.forEach(visit);
  return [...ordered];
}
