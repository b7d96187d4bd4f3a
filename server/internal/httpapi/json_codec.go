package httpapi

import (
	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// responseCodec encodes large responses faster than encoding/json, which still decodes requests.
type responseCodec struct {
	runtime.StdJSONCodec
}

func (responseCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

func init() {
	runtime.SetJSONCodec(responseCodec{})
}
