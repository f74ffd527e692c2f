import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { parse } from 'csv-parse/sync';

export function updateEmployee(administrator, { user }, changes) {
  return administrator.patch(`/employees/${user.id}`, changes);
}

export function importCsv(administrator, listName, content) {
  return administrator.post(`/${listName}/import`, Buffer.from(content), {
    'content-type': 'text/csv',
  });
}

export function readBody(client, path) {
  return requireSuccess(client.get(path));
}

/** Every item of a list, read two at a time so that each call also covers the list's cursor. */
export async function readList(administrator, path, filter) {
  const items = [];
  const query = new URLSearchParams({ ...filter, limit: 2 });
  for (;;) {
    const { nextCursor, ...page } = await readBody(administrator, `${path}?${query}`);
    items.push(...Object.values(page)[0]);
    if (!nextCursor) return items;
    query.set('cursor', nextCursor);
  }
}

export async function readField(administrator, path, field, filter) {
  return (await readList(administrator, path, filter)).map((item) => item[field]);
}

export async function readExport(administrator, path, options) {
  return parse(await readBody(administrator, path), { bom: true, columns: true, ...options });
}

export async function readLastAuditEvent(administrator) {
  const { auditEvents } = await readBody(administrator, '/audit-events?limit=1');
  const [{ action, userName, details }] = auditEvents;
  return { action, userName, details };
}
