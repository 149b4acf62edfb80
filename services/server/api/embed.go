// Package api embeds the OpenAPI document, which declares every route, its roles and its input
// limits.
package api

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
