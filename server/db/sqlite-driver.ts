import {
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
  type SqliteDatabase,
  SqliteDriver,
} from 'kysely';

/**
 * Kysely's driver has one connection, which a transaction keeps to itself. With this one, a lone read does not wait
 * for that: it sees the last commit through a second connection, as it would on PostgreSQL.
 */
export class ReadAsideDriver extends SqliteDriver {
  private readonly aside: SqliteDriver;
  /** Those that have the main connection or wait for it. */
  private readonly holders = new Map<DatabaseConnection, Promise<DatabaseConnection>>();

  constructor(main: SqliteDatabase, second: SqliteDatabase) {
    super({ database: main });
    this.aside = new SqliteDriver({ database: second });
  }

  override async init(): Promise<void> {
    await Promise.all([super.init(), this.aside.init()]);
  }

  private async readAside<R>(query: CompiledQuery): Promise<QueryResult<R>> {
    const connection = await this.aside.acquireConnection();
    return connection.executeQuery<R>(query).finally(() => this.aside.releaseConnection());
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const { holders } = this;
    const main = (): Promise<DatabaseConnection> => {
      const held = holders.get(lease) ?? super.acquireConnection();
      holders.set(lease, held);
      return held;
    };
    const lease: DatabaseConnection = {
      executeQuery: async (query) =>
        holders.size > 0 && !holders.has(lease) && query.sql.startsWith('select ')
          ? this.readAside(query)
          : (await main()).executeQuery(query),
      async *streamQuery(query, size) {
        yield* (await main()).streamQuery(query, size);
      },
    };
    return lease;
  }

  override async releaseConnection(lease?: DatabaseConnection): Promise<void> {
    if (lease && this.holders.delete(lease)) await super.releaseConnection();
  }

  override async destroy(): Promise<void> {
    // The server closes once its callers have gone, and a write may outlive its caller.
    await super.acquireConnection();
    await this.aside.destroy();
    await super.destroy();
  }
}
