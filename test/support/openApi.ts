/** Each operation of the server's OpenAPI document, with the roles that may call it. */
export async function listOperations(clinic) {
  const { json: document } = await clinic.transport({
    method: 'GET',
    url: '/openapi.json',
    headers: {},
  });
  const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
      roles: operation.security.flatMap(({ token }) => token),
    })),
  );
  return { operations, schemas: document.components.schemas };
}
