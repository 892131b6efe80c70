package badinput_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// absent is the candidate value that removes its field.
type absent struct{}

// mutation replaces one value of a request. Its path starts with "parameters" or "body", and
// continues with object keys and array indexes.
type mutation struct {
	path []any
	candidate
}

func (m mutation) String() string {
	return fmt.Sprintf("%v = %.80q", m.path, fmt.Sprint(m.value))
}

// operation is one entry of the OpenAPI file.
type operation struct {
	*openapi3.Operation
	method       string
	pathTemplate string
	// parameters includes those that the operation's path declares.
	parameters openapi3.Parameters
}

func listOperations(document *openapi3.T) []operation {
	var operations []operation
	for pathTemplate, pathItem := range document.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			operations = append(operations, operation{declared, method, pathTemplate, slices.Concat(pathItem.Parameters, declared.Parameters)})
		}
	}
	return operations
}

// getBodySchema returns nil for an operation without a JSON body.
func (o operation) getBodySchema() *openapi3.SchemaRef {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema
}

// listMutations returns every candidate for every parameter, and for every value of validInput's body.
func (o operation) listMutations(validInput map[string]any) []mutation {
	var mutations []mutation
	for _, parameter := range o.parameters {
		name := parameter.Value.Name
		for _, replacement := range listCandidates(parameter.Value.Schema, validInput["parameters"].(map[string]any)[name]) {
			// An empty path segment selects another route.
			if replacement.value != "" || parameter.Value.In != openapi3.ParameterInPath {
				mutations = append(mutations, mutation{[]any{"parameters", name}, replacement})
			}
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		mutations = append(mutations, listBodyMutations([]any{"body"}, schema, validInput["body"])...)
	}
	return mutations
}

func listBodyMutations(path []any, schema *openapi3.SchemaRef, validValue any) []mutation {
	var mutations []mutation
	for _, replacement := range append(listCandidates(schema, validValue), listRefused(nil)...) {
		mutations = append(mutations, mutation{path, replacement})
	}
	switch container := validValue.(type) {
	case []any:
		mutations = append(mutations, listBodyMutations(append(slices.Clip(path), 0), schema.Value.Items, container[0])...)
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(container)) {
			keyPath := append(slices.Clip(path), key)
			mutations = append(mutations, mutation{keyPath, candidate{absent{}, slices.Contains(schema.Value.Required, key)}})
			mutations = append(mutations, listBodyMutations(keyPath, schema.Value.Properties[key], container[key])...)
		}
	}
	return mutations
}

// replaceValue returns a copy of root with value at path, or root itself when it has no such path.
func replaceValue(root any, path []any, value any) any {
	if len(path) == 0 {
		return value
	}
	if object, isObject := root.(map[string]any); isObject {
		key, object := fmt.Sprint(path[0]), maps.Clone(object)
		if object[key] = replaceValue(object[key], path[1:], value); object[key] == (absent{}) {
			delete(object, key)
		}
		return object
	}
	if array, isArray := root.([]any); isArray && len(array) > 0 {
		return append([]any{replaceValue(array[0], path[1:], value)}, array[1:]...)
	}
	return root
}

func (o operation) formatPath(valuesByName map[string]any) string {
	path, query := o.pathTemplate, url.Values{}
	for _, parameter := range o.parameters {
		name := parameter.Value.Name
		value, isPresent := valuesByName[name]
		items, isArray := value.([]any)
		if !isArray && isPresent {
			items = []any{value}
		}
		for _, item := range items {
			if parameter.Value.In == openapi3.ParameterInPath {
				path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(item)), 1)
			} else {
				query.Add(name, fmt.Sprint(item))
			}
		}
	}
	return path + "?" + query.Encode()
}

// corruptJSON returns body's JSON with one byte replaced or with its end cut off.
func corruptJSON(random *rand.Rand, body any) ([]byte, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, err
	}
	index := random.IntN(len(encoded))
	if random.IntN(4) == 0 {
		return encoded[:index], nil
	}
	encoded[index] = byte(random.IntN(256))
	return encoded, nil
}
