// Package api holds the OpenAPI contract, and the types and server interface generated from it.
package api

import (
	_ "embed"
)

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Document is the OpenAPI file.
//
//go:embed openapi.yaml
var Document []byte
