package: apiserver
output: api/apiserver/server.gen.go
generate: { chi-server: true, strict-server: true }
additional-imports: [{ package: kavua/server/api, alias: . }]
output-options: { name-normalizer: ToCamelCaseWithInitialisms }
