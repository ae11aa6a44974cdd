// Package api serves openapi.yaml over net/http. Handlers only translate between the generated
// types and the services.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"rendeu/server/internal/account"
	"rendeu/server/internal/auth"
	"rendeu/server/internal/config"
	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
	"rendeu/server/internal/ratelimit"
	"rendeu/server/internal/referral"
	"rendeu/server/internal/taxtable"
)

// Server implements oapi.StrictServerInterface. Every field is required.
type Server struct {
	Config config.Config
	Logger *slog.Logger
	Now    domain.Clock

	Sessions       *auth.Sessions
	EmailSignIn    *auth.EmailSignIn
	ProviderSignIn *auth.ProviderSignIn
	Accounts       *account.Service
	Referrals      *referral.Service
	TaxTables      *taxtable.Cache

	SignInLimiter  *ratelimit.Limiter
	AccountLimiter *ratelimit.Limiter
	PingMySQL      func(context.Context) error
	PingRedis      func(context.Context) error
}

// NewHandler returns the routes of server with their middleware.
func NewHandler(server *Server) (http.Handler, error) {
	spec, err := oapi.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load the API specification: %w", err)
	}
	writeRequestError := func(writer http.ResponseWriter, request *http.Request, err error) {
		server.writeError(writer, request, invalidRequestError{err})
	}
	handlers := oapi.NewStrictHandlerWithOptions(server, nil, oapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: server.writeError,
	})

	mux := http.NewServeMux()
	oapi.HandlerWithOptions(handlers, oapi.StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []oapi.MiddlewareFunc{server.newGuardMiddleware(spec)},
		ErrorHandlerFunc: writeRequestError,
	})
	server.addFallbackRoutes(mux, spec)
	return server.observeRequests(mux), nil
}

// addFallbackRoutes replaces the plain-text 404 and 405 responses of ServeMux with JSON errors.
func (s *Server) addFallbackRoutes(mux *http.ServeMux, spec *openapi3.T) {
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		s.writeError(writer, request, errRouteNotFound)
	})
	for path, item := range spec.Paths.Map() {
		allowedMethods := strings.Join(slices.Sorted(maps.Keys(item.Operations())), ", ")
		mux.HandleFunc(path, func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Allow", allowedMethods)
			s.writeError(writer, request, errMethodNotAllowed)
		})
	}
}
