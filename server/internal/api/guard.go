package api

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
	"rendeu/server/internal/ratelimit"
)

const (
	maxBodyBytes = 64 << 10
	// The app gives up after 15 s, so it receives the error.
	requestTimeout = 12 * time.Second
)

// routePolicy is what openapi.yaml requires of a request. The generated code enforces none of it.
type routePolicy struct {
	requiresSession bool
	bodySchema      *openapi3.Schema
}

// readRoutePolicies returns the policies by ServeMux pattern.
func readRoutePolicies(spec *openapi3.T) map[string]routePolicy {
	policies := map[string]routePolicy{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			// An operation is public only if it declares an empty security list.
			policy := routePolicy{requiresSession: operation.Security == nil || len(*operation.Security) > 0}
			if operation.RequestBody != nil {
				policy.bodySchema = operation.RequestBody.Value.Content.Get("application/json").Schema.Value
			}
			policies[method+" "+path] = policy
		}
	}
	return policies
}

// newGuardMiddleware applies the timeout, the per-IP limit and the route's policy. Public routes
// without a body skip it: they cost less than the limit's round trip to Redis.
func (s *Server) newGuardMiddleware(spec *openapi3.T) oapi.MiddlewareFunc {
	policies := readRoutePolicies(spec)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			policy := policies[request.Pattern]
			if !policy.requiresSession && policy.bodySchema == nil {
				next.ServeHTTP(writer, request)
				return
			}
			writer.Header().Set("Cache-Control", "no-store")
			ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
			defer cancel()
			admitted, err := s.admitRequest(writer, request.WithContext(ctx), policy)
			if err != nil {
				s.writeError(writer, request, err)
				return
			}
			next.ServeHTTP(writer, admitted)
		})
	}
}

// admitRequest returns the request with its account and its validated body.
func (s *Server) admitRequest(writer http.ResponseWriter, request *http.Request, policy routePolicy) (*http.Request, error) {
	ctx := request.Context()
	limiter := s.SignInLimiter
	if policy.requiresSession {
		limiter = s.AccountLimiter
	}
	if err := limiter.CountRequest(ctx, ratelimit.GetClientAddress(request, s.Config.TrustedProxies)); err != nil {
		return nil, err
	}
	if policy.requiresSession {
		account, err := s.authenticateRequest(request)
		if err != nil {
			return nil, err
		}
		request = request.WithContext(context.WithValue(ctx, accountKey{}, account))
	}
	if policy.bodySchema != nil {
		body, err := readValidBody(http.MaxBytesReader(writer, request.Body, maxBodyBytes), policy.bodySchema)
		if err != nil {
			return nil, err
		}
		request.Body = io.NopCloser(bytes.NewReader(body))
	}
	return request, nil
}

type accountKey struct{}

// getSessionAccount returns the account of a request to a route that requires a session.
func getSessionAccount(ctx context.Context) domain.Account {
	return ctx.Value(accountKey{}).(domain.Account)
}

func (s *Server) authenticateRequest(request *http.Request) (domain.Account, error) {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return domain.Account{}, domain.ErrUnauthorized
	}
	accountID, err := s.Sessions.VerifyToken(token)
	if err != nil {
		return domain.Account{}, err
	}
	return s.Accounts.GetAccount(request.Context(), accountID)
}

// readValidBody returns the JSON of the declared properties. Dropping the others matters because
// encoding/json binds keys case-insensitively: "CODE" would overwrite the validated "code".
func readValidBody(reader io.Reader, schema *openapi3.Schema) ([]byte, error) {
	body, err := io.ReadAll(reader)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errRequestTooLarge
	}
	var fields map[string]any
	if err != nil || json.Unmarshal(body, &fields) != nil {
		return nil, invalidRequestError{errors.New("the request body must be a JSON object")}
	}
	maps.DeleteFunc(fields, func(name string, _ any) bool { return schema.Properties[name] == nil })
	if err := oapi.ValidateValue(schema, fields); err != nil {
		return nil, invalidRequestError{err}
	}
	return json.Marshal(fields)
}
