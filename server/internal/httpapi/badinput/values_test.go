package badinput_test

import (
	"encoding/json"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// candidate is a value to put in one field. The server may accept it unless mustBeRefused.
type candidate struct {
	value         any
	mustBeRefused bool
}

func listRefused(values ...any) []candidate {
	var candidates []candidate
	for _, value := range values {
		candidates = append(candidates, candidate{value: value, mustBeRefused: true})
	}
	return candidates
}

func listAllowed(values ...any) []candidate {
	var candidates []candidate
	for _, value := range values {
		candidates = append(candidates, candidate{value: value})
	}
	return candidates
}

// listCandidates returns the malformed and boundary values for a field that holds validValue.
func listCandidates(schemaRef *openapi3.SchemaRef, validValue any) []candidate {
	schema := schemaRef.Value
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return listRefused("text", []any{}, map[string]any{"unknown": 1})
	case schema.Type.Is(openapi3.TypeArray):
		return listArrayCandidates(schema, validValue.([]any)[0])
	case schema.Type.Is(openapi3.TypeBoolean):
		return append(listRefused("maybe"), listAllowed(true, false)...)
	case len(schema.Enum) > 0:
		return append(listRefused("unknown", -1), listAllowed(schema.Enum...)...)
	case schema.Type.Is(openapi3.TypeString):
		return listStringCandidates(schemaRef)
	default:
		return slices.Concat(
			listRefused("NaN", *schema.Min-1, *schema.Max+1, json.Number("9223372036854775808"), json.Number("1e999")),
			listAllowed(*schema.Min, *schema.Max, *schema.Min+0.5, json.Number("1e1")),
		)
	}
}

func listArrayCandidates(schema *openapi3.Schema, item any) []candidate {
	maxCount := int(*schema.MaxItems)
	return slices.Concat(
		listRefused("text", []any{nil}, slices.Repeat([]any{item}, maxCount+1)),
		listAllowed([]any{}, []any{item, item}, slices.Repeat([]any{item}, maxCount)),
	)
}

func listStringCandidates(schemaRef *openapi3.SchemaRef) []candidate {
	switch schemaRef.Value.Format {
	case "uuid":
		return append(listRefused("0", "a\x00b"), listAllowed(uuid.Nil, uuid.New(), "{"+uuid.NewString()+"}")...)
	case "date":
		return append(listRefused("2027-02-30", "12/06/2027", 20270612), listAllowed("0000-01-01", "9999-12-31", "2028-02-29")...)
	case "date-time":
		return append(listRefused("2027-06-12", "2027-06-12T25:00:00Z"),
			listAllowed("0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2027-06-12T10:00:00+24:00")...)
	}
	candidates := append(listRefused(strings.Repeat("x", 20_001)), listAllowed(
		"", " \t\n", "a\x00b", "a\r\nb", "\xff", "\u202e\u200b", `'"%_\;--<b>`, "../..", "Local", "00:00", "23:59",
		strings.Repeat("🏐", 60), "e"+strings.Repeat("\u0301", 59), 7,
	)...)
	if strings.HasSuffix(schemaRef.Ref, "/Name") {
		candidates = append(candidates, listRefused(" ", strings.Repeat("🏐", 61))...)
	}
	return candidates
}
