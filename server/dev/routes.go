package main

import (
	"encoding/json"
	"net/http"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"github.com/rs/cors"

	"rendeu/server/dev/devenv"
	"rendeu/server/dev/fake"
	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
)

// addDevRoutes adds the /dev routes to the API, and lets the browser preview call both.
func addDevRoutes(api http.Handler, environment *devenv.Environment) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("GET /dev/inbox", func(writer http.ResponseWriter, _ *http.Request) {
		fake.WriteJSON(writer, http.StatusOK, environment.Inbox.ListMessages())
	})
	mux.HandleFunc("POST /dev/identity-token", func(writer http.ResponseWriter, request *http.Request) {
		issueIdentityToken(writer, request, environment.Issuer)
	})
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"ETag", "Retry-After", "X-Request-Id"},
	}).Handler(mux)
}

type identityTokenRequest struct {
	Provider domain.Provider `json:"provider"`
	Subject  string          `json:"subject"`
	Email    string          `json:"email"`
	// Nonce is copied into the token, as Apple does, so the caller hashes it first.
	Nonce string `json:"nonce"`
}

func issueIdentityToken(writer http.ResponseWriter, request *http.Request, issuer *fake.Issuer) {
	var body identityTokenRequest
	err := json.NewDecoder(request.Body).Decode(&body)
	if err != nil || body.Subject == "" || body.Provider != domain.ProviderApple && body.Provider != domain.ProviderGoogle {
		fake.WriteJSON(writer, http.StatusBadRequest, oapi.Error{
			Code:    oapi.ErrorCodeInvalidRequest,
			Message: `the body must be JSON with a subject and a provider of "apple" or "google"`,
		})
		return
	}

	claims := issuer.BuildClaims(body.Provider, body.Subject, body.Email)
	if body.Nonce != "" {
		claims["nonce"] = body.Nonce
	}
	// Any other address acts as a Google Workspace one, so that Google vouches for it.
	_, host, hasHost := strings.Cut(body.Email, "@")
	if body.Provider == domain.ProviderGoogle && hasHost && !domain.IsGmailAddress(body.Email) {
		claims["hd"] = host
	}
	token, err := issuer.SignToken(jwt.SigningMethodRS256, claims)
	if err != nil {
		fake.WriteJSON(writer, http.StatusInternalServerError, oapi.Error{Code: oapi.ErrorCodeInternalError, Message: err.Error()})
		return
	}
	fake.WriteJSON(writer, http.StatusOK, map[string]string{
		"identityToken": token, "authorizationCode": issuer.IssueAuthorizationCode(),
	})
}
