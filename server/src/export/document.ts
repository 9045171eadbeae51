/** Raise it when a field is removed or changes its meaning. */
const FORMAT_VERSION = 1;

const TIME_FIELD = /^(start|end)$|At$/;

/** A list of the export, read a page at a time. */
export type Pages = AsyncIterable<readonly object[]>;

function withIsoTimes(field: string, value: unknown): unknown {
  return typeof value === 'number' && TIME_FIELD.test(field)
    ? new Date(value).toISOString()
    : value;
}

/** The export's JSON in pieces, one record a line. */
export async function* writeDocument(
  heading: Record<string, unknown>,
  lists: Record<string, Pages>,
): AsyncGenerator<string> {
  yield `{\n"format": "dawnline-export",\n"version": ${FORMAT_VERSION}`;
  for (const [name, value] of Object.entries(heading)) {
    yield `,\n"${name}": ${JSON.stringify(withIsoTimes(name, value), withIsoTimes)}`;
  }
  for (const [name, pages] of Object.entries(lists)) {
    yield `,\n"${name}": [`;
    let separator = '\n';
    for await (const page of pages) {
      if (page.length === 0) continue;
      yield separator + page.map((record) => JSON.stringify(record, withIsoTimes)).join(',\n');
      separator = ',\n';
    }
    yield '\n]';
  }
  yield '\n}\n';
}
