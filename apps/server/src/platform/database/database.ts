import type { PoolClient } from 'pg';
import type { EntityManager } from 'typeorm';
import { camelCase } from './naming.ts';

const statementNames = new Map<string, string>();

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
    if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
    const runner = this.manager.queryRunner ?? this.manager.dataSource.createQueryRunner();
    try {
      const client = (await runner.connect()) as PoolClient;
      const { fields, rows } = await client.query<unknown[]>({
        name: statementNames.get(text),
        text,
        values,
        rowMode: 'array',
      });
      const keys = fields.map(({ name }) => camelCase(name));
      return rows.map(cells => {
        const row: Record<string, unknown> = {};
        keys.forEach((key, index) => (row[key] = cells[index]));
        return row as Row;
      });
    } finally {
      if (!this.manager.queryRunner) await runner.release();
    }
  }
}
