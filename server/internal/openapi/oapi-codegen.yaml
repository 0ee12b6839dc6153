package: openapi
output: openapi.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket upgrade needs the raw request, so api.NewRouter mounts it directly.
  exclude-operation-ids: [connectRealtime]
compatibility:
  always-prefix-enum-values: true
