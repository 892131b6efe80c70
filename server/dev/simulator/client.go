// Package simulator plays the app's scorers and spectators against running servers, retrying and
// reconnecting as the app does. The fault tests and the benchmark share it.
package simulator

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"sideout/api"
)

const (
	requestTimeout = 30 * time.Second
	retryDelay     = 50 * time.Millisecond
)

// Real phones share neither connections nor a processor. So that thousands of simulated readers do
// not delay a scorer inside this process, reads have their own connections and are decoded two at a time.
var (
	readClient  = newHTTPClient()
	writeClient = newHTTPClient()
	decodeSlots = make(chan struct{}, 2)
)

func newHTTPClient() *http.Client {
	return &http.Client{
		Timeout:   requestTimeout,
		Transport: &http.Transport{MaxIdleConnsPerHost: 4096, IdleConnTimeout: 10 * time.Second},
	}
}

// Client is one signed-in phone.
type Client struct {
	Token string
	// SelectURL stands in for the load balancer: it returns the base URL for the next request.
	SelectURL func() string
}

// ResponseError is a response whose status is not 2xx.
type ResponseError struct {
	StatusCode int
	Body       api.Error
}

func (e *ResponseError) Error() string {
	return fmt.Sprintf("status %d, %s: %s", e.StatusCode, e.Body.Code, e.Body.Message)
}

// SendJSON sends body, unless it is nil, and decodes the response into result, unless that is nil.
func (c Client) SendJSON(ctx context.Context, method, path string, body, result any) error {
	var encodedBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encodedBody).Encode(body); err != nil {
			return err
		}
	}
	return c.Send(ctx, method, path, "application/json", &encodedBody, result)
}

// Send sends body as it is, and decodes the response into result, unless that is nil.
func (c Client) Send(ctx context.Context, method, path, contentType string, body io.Reader, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.SelectURL()+path, body)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.Token)
	request.Header.Set("Content-Type", contentType)
	httpClient := writeClient
	if method == http.MethodGet {
		httpClient = readClient
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if method == http.MethodGet {
		decodeSlots <- struct{}{}
		defer func() { <-decodeSlots }()
	}
	if err := decodeResponse(response, result); err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	return nil
}

func decodeResponse(response *http.Response, result any) error {
	content, err := io.ReadAll(response.Body)
	switch {
	case err != nil:
		return err
	case response.StatusCode/100 != 2:
		refusal := &ResponseError{StatusCode: response.StatusCode}
		// A body that is not one of the API's errors leaves the code empty.
		_ = json.Unmarshal(content, &refusal.Body)
		return refusal
	case result == nil:
		return nil
	default:
		return json.Unmarshal(content, result)
	}
}

// Sleep waits for duration, and returns ctx's error if ctx ends first.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}
