package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/service"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxUploadBodyBytes leaves room for the multipart headers around a 10 MB image.
	maxUploadBodyBytes = 10<<20 + 64<<10
)

// formatValidators checks each format with the parser that later decodes it, so that a fault names its field.
var formatValidators = map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsedTime, err := time.Parse(layout, text)
		if err == nil {
			// Parse accepts a UTC offset of 24 hours, which cannot be written back as JSON.
			_, err = parsedTime.MarshalJSON()
		}
		return err
	})
}

// findRoute returns the OpenAPI operation of the route that chi matched.
func findRoute(document *openapi3.T, r *http.Request) *routers.Route {
	path := chi.RouteContext(r.Context()).RoutePattern()
	pathItem := document.Paths.Value(path)
	return &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method)}
}

// validateRequest limits the body's size and checks the request against the OpenAPI file.
func validateRequest(document *openapi3.T) func(http.Handler) http.Handler {
	schemaOptions := []openapi3.SchemaValidationOption{openapi3.WithStringFormatValidators(formatValidators)}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			route := findRoute(document, r)
			// Security is already checked, and the validator would read a whole upload to check it again.
			route.Operation = new(*route.Operation)
			route.Operation.Security = openapi3.NewSecurityRequirements()

			isUpload := isUploadOperation(route.Operation)
			if err := limitBody(w, r, isUpload); err != nil {
				writeError(w, r, err)
				return
			}
			err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
				Request:    r,
				PathParams: getPathParameters(r),
				Route:      route,
				Options: &openapi3filter.Options{
					ExcludeRequestBody:      isUpload,
					KeepValidatedValue:      true,
					SchemaValidationOptions: schemaOptions,
				},
			})
			if err != nil {
				writeRequestError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func isUploadOperation(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil
}

// limitBody leaves an upload to be streamed by its handler. Any other body is read here, so that a
// broken connection is reported as a failure that the device retries, and never as an invalid request.
func limitBody(w http.ResponseWriter, r *http.Request, isUpload bool) error {
	if isUpload {
		r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
		return nil
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	r.Body = io.NopCloser(bytes.NewReader(body))
	return err
}

func getPathParameters(r *http.Request) map[string]string {
	parameters := chi.RouteContext(r.Context()).URLParams
	valuesByName := make(map[string]string, len(parameters.Keys))
	for index, name := range parameters.Keys {
		valuesByName[name] = parameters.Values[index]
	}
	return valuesByName
}

// writeRequestError names the field at fault. err holds submitted values, so it is neither sent nor logged.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	field := api.FieldError{Name: "body", Code: api.FieldErrorCodeInvalid}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field.Code, field.Limit = describeSchemaError(schemaError)
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field.Name = strings.Join(path, ".")
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field.Name = requestError.Parameter.Name
	}
	if parameterError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		field.Name = parameterError.ParamName
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		field.Code = api.FieldErrorCodeRequired
	}
	writeError(w, r, service.NewValidationError(field))
}

func describeSchemaError(schemaError *openapi3.SchemaError) (code api.FieldErrorCode, limit *int) {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required":
		return api.FieldErrorCodeRequired, nil
	case "minimum":
		return api.FieldErrorCodeTooSmall, new(int(*schema.Min))
	case "maximum":
		return api.FieldErrorCodeTooLarge, new(int(*schema.Max))
	case "minLength":
		return api.FieldErrorCodeTooShort, new(int(schema.MinLength))
	case "maxLength":
		return api.FieldErrorCodeTooLong, new(int(*schema.MaxLength))
	case "minItems":
		return api.FieldErrorCodeTooFew, new(int(schema.MinItems))
	case "maxItems":
		return api.FieldErrorCodeTooMany, new(int(*schema.MaxItems))
	default:
		return api.FieldErrorCodeInvalid, nil
	}
}
