package api

//go:generate go -C ../.. tool -modfile=toolchain/oapi-codegen.mod oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
