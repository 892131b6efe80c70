package app

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// responseJSONCodec encodes responses faster than encoding/json, which still decodes the untrusted requests.
type responseJSONCodec struct {
	runtime.StdJSONCodec
}

func (responseJSONCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

// The codec is process-wide and not synchronised, so it is set before any instance starts.
func init() {
	runtime.SetJSONCodec(responseJSONCodec{})
}
