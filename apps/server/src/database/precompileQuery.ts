import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';

import type { Database } from './schema.ts';

class Placeholder<Parameters> {
  constructor(readonly name: keyof Parameters) {}
}

/** Returns the SQL placeholder of one named parameter. */
export type BindParameter<Parameters> = <Name extends keyof Parameters>(
  name: Name,
) => Expression<Parameters[Name]>;

export type PrecompiledQuery<Parameters, Row> = (
  database: Database,
  parameters: Parameters,
) => Promise<Row[]>;

/**
 * Builds and compiles a query on its first use only. For the queries that run on most requests,
 * building costs more CPU than executing.
 */
export function precompileQuery<Parameters, Row>(
  buildQuery: (database: Database, bind: BindParameter<Parameters>) => Compilable<Row>,
): PrecompiledQuery<Parameters, Row> {
  const bind: BindParameter<Parameters> = (name) => sql`${new Placeholder<Parameters>(name)}`;
  let query: CompiledQuery<Row> | undefined;

  return async (database, values) => {
    query ??= buildQuery(database, bind).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Parameters] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
