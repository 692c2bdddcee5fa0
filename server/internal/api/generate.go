// Package api holds the types and the server interface that are generated from openapi.yaml.
package api

//go:generate go -C ../.. tool -modfile=toolchain/oapi-codegen.mod oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
