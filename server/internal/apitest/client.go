package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
)

// Client sends requests as one user, or as a guest when Token is empty.
type Client struct {
	Server *Server
	User   api.User
	Token  string
	// Language is sent as Accept-Language.
	Language api.Language
}

// NewRequest builds a request with the client's headers. A []byte body is sent as
// application/octet-stream, a json.RawMessage verbatim, and any other value encoded as JSON.
func (c *Client) NewRequest(t testing.TB, method, path string, body any) *http.Request {
	t.Helper()
	content, contentType, err := encodeBody(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Accept-Language", string(c.Language))
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends a request and validates the response. A failure marks the test as failed without
// stopping it, so goroutines may call Send.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	request := c.NewRequest(t, method, path, body)
	response, err := c.Server.sendRequest(request)
	if assert.NoError(t, err) {
		assert.NoError(t, validateResponse(request, response), "%s %s", method, path)
	}
	return response
}

// Get requires a successful GET and decodes its body.
func Get[Result any](t testing.TB, client *Client, path string) Result {
	t.Helper()
	return Decode[Result](t, client.Send(t, http.MethodGet, path, nil).RequireSuccess(t))
}

// Post requires a successful POST and decodes its body.
func Post[Result any](t testing.TB, client *Client, path string, body any) Result {
	t.Helper()
	return Decode[Result](t, client.Send(t, http.MethodPost, path, body).RequireSuccess(t))
}

// Patch requires a successful PATCH and decodes its body.
func Patch[Result any](t testing.TB, client *Client, path string, body any) Result {
	t.Helper()
	return Decode[Result](t, client.Send(t, http.MethodPatch, path, body).RequireSuccess(t))
}

// Delete requires a successful DELETE.
func (c *Client) Delete(t testing.TB, path string) {
	t.Helper()
	c.Send(t, http.MethodDelete, path, nil).RequireSuccess(t)
}

func (s *Server) sendRequest(request *http.Request) (Response, error) {
	response, err := s.HTTPClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, err
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch body := body.(type) {
	case nil:
		return nil, "", nil
	case []byte:
		return body, "application/octet-stream", nil
	case json.RawMessage:
		return body, jsonContentType, nil
	default:
		content, err = json.Marshal(body)
		return content, jsonContentType, err
	}
}
