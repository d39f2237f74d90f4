// The app's endpoints: every operation that is not for the staff panel or the public web pages.
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/services/api/base-api.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/endpoints.generated.ts',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  filterEndpoints: (_name, { path }) => !/^\/(staff|web|health)\b/.test(path),
};
