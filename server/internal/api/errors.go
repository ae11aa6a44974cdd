package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
	"rendeu/server/internal/store"
)

// statusClientClosedRequest keeps requests that the client abandoned out of the 5xx counts.
const statusClientClosedRequest = 499

var (
	errRouteNotFound      = errors.New("no route has this path")
	errMethodNotAllowed   = errors.New("the route does not accept this method")
	errRequestTooLarge    = fmt.Errorf("the request body exceeds %d bytes", maxBodyBytes)
	errServiceUnavailable = errors.New("the service is temporarily unavailable")
)

// invalidRequestError is a request that breaks openapi.yaml. Its cause is sent to the client.
type invalidRequestError struct {
	error
}

var errorResponses = []struct {
	target error
	status int
	code   oapi.ErrorCode
}{
	{errRouteNotFound, http.StatusNotFound, oapi.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, oapi.ErrorCodeMethodNotAllowed},
	{errRequestTooLarge, http.StatusRequestEntityTooLarge, oapi.ErrorCodeRequestTooLarge},
	{errServiceUnavailable, http.StatusServiceUnavailable, oapi.ErrorCodeServiceUnavailable},
	{domain.ErrUnauthorized, http.StatusUnauthorized, oapi.ErrorCodeUnauthorized},
	{domain.ErrAccountDeleted, http.StatusUnauthorized, oapi.ErrorCodeAccountDeleted},
	{domain.ErrInvalidEmail, http.StatusBadRequest, oapi.ErrorCodeInvalidEmail},
	{domain.ErrInvalidCode, http.StatusBadRequest, oapi.ErrorCodeInvalidCode},
	{domain.ErrInvalidIdentityToken, http.StatusBadRequest, oapi.ErrorCodeInvalidIdentityToken},
	{domain.ErrResendTooSoon, http.StatusTooManyRequests, oapi.ErrorCodeResendTooSoon},
	{domain.ErrRateLimited, http.StatusTooManyRequests, oapi.ErrorCodeRateLimited},
	{domain.ErrEmailDeliveryFailed, http.StatusServiceUnavailable, oapi.ErrorCodeEmailDeliveryFailed},
	{domain.ErrProviderUnavailable, http.StatusServiceUnavailable, oapi.ErrorCodeProviderUnavailable},
	{domain.ErrInviteCodeTaken, http.StatusConflict, oapi.ErrorCodeInviteCodeTaken},
	{domain.ErrInviteCodeAlreadySet, http.StatusConflict, oapi.ErrorCodeInviteCodeAlreadySet},
	{domain.ErrReferralCodeNotFound, http.StatusUnprocessableEntity, oapi.ErrorCodeReferralCodeNotFound},
	{domain.ErrReferralSelfInvite, http.StatusUnprocessableEntity, oapi.ErrorCodeReferralSelfInvite},
	{domain.ErrReferralAlreadyClaimed, http.StatusUnprocessableEntity, oapi.ErrorCodeReferralAlreadyClaimed},
	{domain.ErrReferralWindowExpired, http.StatusUnprocessableEntity, oapi.ErrorCodeReferralWindowExpired},
	{domain.ErrReferralEmailUnverified, http.StatusUnprocessableEntity, oapi.ErrorCodeReferralEmailUnverified},
	{domain.ErrReferralLimitReached, http.StatusUnprocessableEntity, oapi.ErrorCodeReferralLimitReached},
	{domain.ErrInvalidReceipt, http.StatusUnprocessableEntity, oapi.ErrorCodeInvalidReceipt},
	{domain.ErrPurchasesUnavailable, http.StatusUnprocessableEntity, oapi.ErrorCodePurchasesUnavailable},
}

// describeError returns the response for err. It holds the message of the matched error, never
// that of a wrapped cause.
func describeError(err error) (int, oapi.Error) {
	if invalidRequest, isInvalid := errors.AsType[invalidRequestError](err); isInvalid {
		return http.StatusBadRequest, oapi.Error{Code: oapi.ErrorCodeInvalidRequest, Message: invalidRequest.Error()}
	}
	for _, response := range errorResponses {
		if errors.Is(err, response.target) {
			return response.status, oapi.Error{Code: response.code, Message: response.target.Error()}
		}
	}
	if store.IsUnavailable(err) {
		return describeError(errServiceUnavailable)
	}
	return http.StatusInternalServerError, oapi.Error{Code: oapi.ErrorCodeInternalError, Message: "internal error"}
}

func (s *Server) writeError(writer http.ResponseWriter, request *http.Request, err error) {
	ctx := request.Context()
	if errors.Is(ctx.Err(), context.Canceled) {
		writer.WriteHeader(statusClientClosedRequest)
		return
	}

	status, body := describeError(err)
	if status >= http.StatusInternalServerError {
		s.Logger.ErrorContext(ctx, "request failed", "error", err)
	}
	if status == http.StatusUnauthorized {
		writer.Header().Set("WWW-Authenticate", "Bearer")
	}
	if retry, isRetry := errors.AsType[*domain.RetryError](err); isRetry {
		seconds := max(1, int(math.Ceil(retry.RetryAfter.Seconds())))
		body.RetryAfterSeconds = &seconds
		writer.Header().Set("Retry-After", strconv.Itoa(seconds))
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	// A write fails only when the client is gone.
	_ = json.NewEncoder(writer).Encode(body)
}
