import { setImmediate } from 'node:timers/promises';
import type { SQL } from 'drizzle-orm';
import type { Executor } from './database';

type StatementBuilder = () => SQL;

/** Executes statements in order, and builds each while PostgreSQL executes the previous one. */
export async function executePipelined(
  executor: Executor,
  [buildFirst, ...otherBuilders]: readonly StatementBuilder[],
): Promise<void> {
  if (!buildFirst) return;
  let statement = buildFirst();
  for (const buildNext of otherBuilders) {
    // setImmediate lets the driver send `statement` before `buildNext` blocks the event loop.
    const [, nextStatement] = await Promise.all([
      executor.execute(statement),
      setImmediate().then(buildNext),
    ]);
    statement = nextStatement;
  }
  await executor.execute(statement);
}
