/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../server/api/openapi.yaml',
  apiFile: './services/api/base-api.ts',
  apiImport: 'baseApi',
  outputFile: './services/api/generated/api.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  filterEndpoints: (_name, definition) => !definition.operation.tags.includes('Public'),
  // A read whose arguments need a body is a POST, and still a cached query.
  endpointOverrides: [{ pattern: /^(get|list|preview|suggest)/, type: 'query' }],
};
