import type { Pool, PoolClient } from 'pg';
import type { Driver, EntityManager } from 'typeorm';
import { camelCase } from './naming.ts';

interface Statement {
  name: string;
  /** The result's column names in camelCase, known after the first execution. */
  keys?: string[];
}

const statementsByText = new Map<string, Statement>();

/** The database, or one transaction on it. Code that takes one as `db` works in either. */
export class Database {
  constructor(
    readonly manager: EntityManager,
    private readonly onCommit?: (() => void)[],
  ) {}

  /** Inside `work` use only `tx`: the embedded database has one connection, and `tx` holds it. */
  async transaction<T>(work: (tx: Database) => Promise<T>): Promise<T> {
    if (this.onCommit) return work(this);
    const onCommit: (() => void)[] = [];
    const result = await this.manager.transaction(manager => work(new Database(manager, onCommit)));
    for (const announce of onCommit) announce();
    return result;
  }

  /** A rollback announces nothing. */
  afterCommit(announce: () => void): void {
    if (this.onCommit) this.onCommit.push(announce);
    else announce();
  }

  /** For what entities express poorly. Values travel as parameters; columns come back in camelCase. */
  sql<Row = never>(parts: TemplateStringsArray, ...values: unknown[]): Promise<Row[]> {
    return this.query(
      parts.reduce((text, part, index) => `${text}$${index}${part}`),
      values,
    );
  }

  /** Each distinct `text` is prepared once a connection, so it must never contain a value. */
  async query<Row = never>(text: string, values: unknown[]): Promise<Row[]> {
    const statement = statementsByText.get(text) ?? { name: `s${statementsByText.size}` };
    statementsByText.set(text, statement);

    const client = await this.getClient();
    const { fields, rows } = await client.query<unknown[]>({
      name: statement.name,
      text,
      values,
      rowMode: 'array',
    });
    const keys = (statement.keys ??= fields.map(({ name }) => camelCase(name)));
    return rows.map(cells => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
  }

  /** The transaction's connection, or outside one the driver's pool. */
  private getClient(): Promise<PoolClient> | Pool {
    const { queryRunner, dataSource } = this.manager;
    return queryRunner?.connect() ?? (dataSource.driver as Driver & { master: Pool }).master;
  }
}
