package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/api"
)

// Client calls one server's API, and checks every response against the OpenAPI file.
type Client struct {
	// Token is empty for a client that is signed out.
	Token string

	t       testing.TB
	baseURL string
}

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte

	t testing.TB
}

// NewClient returns a client that sends token, which may be empty.
func (s *Server) NewClient(token string) *Client {
	return NewClient(s.t, s.URL, token)
}

// NewClient returns a client of the server at baseURL, which need not run in this process.
func NewClient(tb testing.TB, baseURL, token string) *Client {
	tb.Helper()
	return &Client{Token: token, t: tb, baseURL: baseURL}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON, or no body for nil.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body for nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", encodedBody)
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := &Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s breaks the OpenAPI file", method, path)
	return response
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.StatusCode/100 == 2
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.True(r.t, r.IsSuccess(), "expected a success, received %d %s", r.StatusCode, r.Body)
}

// RequireError fails the test unless the response is an error with statusCode and code, and returns it.
func (r *Response) RequireError(statusCode int, code api.ErrorCode) api.Error {
	r.t.Helper()
	require.Equal(r.t, statusCode, r.StatusCode, "body: %s", r.Body)
	var apiError api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, code, apiError.Code)
	return apiError
}

// RequireFieldError fails the test unless the response refuses the field name with code, and returns that entry.
func (r *Response) RequireFieldError(name string, code api.FieldErrorCode) api.FieldError {
	r.t.Helper()
	apiError := r.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	for _, field := range *apiError.Fields {
		if field.Name == name && field.Code == code {
			return field
		}
	}
	r.t.Fatalf("expected field %s to be refused as %s, received %s", name, code, r.Body)
	return api.FieldError{}
}

// Decode fails the test unless response is a success, and returns its JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
