// Package contract holds the types and the Gin interface generated from openapi.yaml.
package contract

//go:generate go -C ../../../tools tool oapi-codegen -config ../internal/api/contract/oapi-codegen.yaml ../openapi.yaml
