import type { Sql } from '../database/database';
import { newestRecords, recordsIn } from '../store/record-queries';

const RECENT = { limit: 10 };

/** Whether the server is reading a source, or writing a briefing or an answer. */
export async function serverIsWorking(sql: Sql): Promise<boolean> {
  const connections = await recordsIn(sql, 'connections');
  const writings = [
    ...(await newestRecords(sql, 'briefings', RECENT)),
    ...(await newestRecords(sql, 'messages', RECENT)),
  ];
  return (
    connections.some(({ deviceId, progress }) => deviceId === null && progress !== null) ||
    writings.some(({ status }) => status === 'pending')
  );
}
