package: api
output: internal/api/api.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
  prefer-skip-optional-pointer-on-container-types: true
  # The schemas of server-sent events are not referenced by any operation.
  skip-prune: true
