// Package server holds the module's code generation steps: join api/spec into api/openapi.yaml, then
// generate the API types, the server interface and the SQL bindings.
package server

//go:generate sh -c "LC_ALL=C; go tool -modfile=tools/go.mod yq eval-all --from-file api/spec/join.yq api/spec/*.yaml > api/openapi.yaml"
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/apiserver/codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
