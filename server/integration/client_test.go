package integration

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/internal/oapi"
)

// httpClient has the app's timeout, so a response that the app would not wait for fails the test.
var httpClient = &http.Client{Timeout: 15 * time.Second}

var loadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	return openapi3.NewLoader().LoadFromFile("../openapi.yaml")
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

type object = map[string]any

type request struct {
	// route is a method and a path, such as "GET /account".
	route string
	token string
	// body is sent as it is if it is a string, and as JSON otherwise.
	body   any
	header map[string]string
}

type response struct {
	status int
	header http.Header
	body   []byte
}

// getOutcome returns the status, followed by the error code if there is one.
func (r response) getOutcome() string {
	return strings.TrimSpace(strconv.Itoa(r.status) + " " + string(r.getError().Code))
}

func (r response) getError() oapi.Error {
	var body oapi.Error
	_ = json.Unmarshal(r.body, &body)
	return body
}

// sendRequest is safe to call from any goroutine. It fails the test if the response breaks
// openapi.yaml.
func (r *replica) sendRequest(input request) response {
	r.t.Helper()
	result, err := r.exchangeRequest(input)
	assert.NoError(r.t, err, input.route)
	return result
}

func (r *replica) exchangeRequest(input request) (response, error) {
	body, isText := input.body.(string)
	if !isText && input.body != nil {
		encoded, err := json.Marshal(input.body)
		if err != nil {
			return response{}, err
		}
		body = string(encoded)
	}
	method, path, _ := strings.Cut(input.route, " ")
	httpRequest, err := http.NewRequestWithContext(r.t.Context(), method, r.url+path, strings.NewReader(body))
	if err != nil {
		return response{}, err
	}
	if input.token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+input.token)
	}
	for name, value := range input.header {
		httpRequest.Header.Set(name, value)
	}
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	result := response{status: httpResponse.StatusCode, header: httpResponse.Header}
	if result.body, err = io.ReadAll(httpResponse.Body); err != nil {
		return result, err
	}
	return result, validateResponse(httpRequest, result)
}

func validateResponse(httpRequest *http.Request, result response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(httpRequest)
	if err != nil {
		if code := result.getError().Code; code == oapi.ErrorCodeNotFound || code == oapi.ErrorCodeMethodNotAllowed {
			return nil
		}
		return fmt.Errorf("a route outside openapi.yaml answered %s: %w", result.getOutcome(), err)
	}
	return openapi3filter.ValidateResponse(httpRequest.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: httpRequest, Route: route},
		Status:                 result.status,
		Header:                 result.header,
		Body:                   io.NopCloser(bytes.NewReader(result.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// decodeSuccess stops the test unless the status is 200.
func decodeSuccess[Body any](s *system, result response) Body {
	s.t.Helper()
	require.Equal(s.t, "200", result.getOutcome())
	var body Body
	require.NoError(s.t, json.Unmarshal(result.body, &body))
	return body
}
