package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/httpapi"
)

const jsonContentType = "application/json"

// untranslatedPattern matches an error without a locale message, and a template without its value.
var untranslatedPattern = regexp.MustCompile(`"message":"errors\.|\\u003cno value\\u003e`)

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess(t testing.TB) Response {
	t.Helper()
	isSuccess := r.StatusCode >= http.StatusOK && r.StatusCode < http.StatusMultipleChoices
	require.True(t, isSuccess, "unexpected status %d: %s", r.StatusCode, r.Body)
	return r
}

// RequireError stops the test unless the response is the given error, and returns its body.
func (r Response) RequireError(t testing.TB, expectedStatusCode int, expectedCode string) api.ErrorBody {
	t.Helper()
	require.Equal(t, expectedStatusCode, r.StatusCode, "body: %s", r.Body)
	body := Decode[api.ErrorBody](t, r)
	require.Equal(t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// Decode returns the JSON body of response.
func Decode[Result any](t testing.TB, response Response) Result {
	t.Helper()
	var result Result
	require.NoError(t, json.Unmarshal(response.Body, &result), "body: %s", response.Body)
	return result
}

func validateResponse(request *http.Request, response Response) error {
	operationRouter, err := httpapi.LoadOperationRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := operationRouter.FindRoute(request)
	if err != nil && response.StatusCode == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}
	declared := route.Operation.Responses.Status(response.StatusCode)
	if declared == nil && response.StatusCode < http.StatusBadRequest {
		return fmt.Errorf("openapi.yaml does not declare status %d", response.StatusCode)
	}
	isJSON := declared == nil || declared.Value.Content[jsonContentType] != nil
	if isJSON && untranslatedPattern.Match(response.Body) {
		return fmt.Errorf("untranslated text in response: %s", response.Body)
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON},
	})
}
