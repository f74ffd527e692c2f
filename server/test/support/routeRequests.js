import { SAMPLE_JPEG } from '@tenlo/dev/testing/sampleJpeg.js';

/** The `{ params, query, body }` of a well-formed request to `route`, with only required fields. */
export function buildValidInput(route, { idsByCollection, valuesByField }) {
  const [, collection] = /([\w-]+)\/:id\b/.exec(route.url) ?? [];
  const values = { ...valuesByField, id: idsByCollection[collection] };

  function fillSchema(schema) {
    const requiredFields = getFieldNames(schema).filter(
      (field) => !schema.shape[field].safeParse(undefined).success,
    );
    const missingField = requiredFields.find((field) => values[field] === undefined);
    if (missingField) {
      throw new Error(`createRouteFixture has no ${missingField} for ${route.name}`);
    }
    return Object.fromEntries(requiredFields.map((field) => [field, values[field]]));
  }

  const { params, querystring, body } = route.schema;
  const rawBody = route.method === 'PUT' ? SAMPLE_JPEG : undefined;
  return {
    params: fillSchema(params),
    query: fillSchema(querystring),
    body: body ? fillSchema(body) : rawBody,
  };
}

export function getFieldNames(schema) {
  return Object.keys(schema?.shape ?? {});
}

export function sendRouteRequest(client, route, { params, query, body }) {
  const path = route.url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.sendRequest(route.method, `${path}?${new URLSearchParams(query)}`, body);
}
