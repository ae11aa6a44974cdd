package api

import (
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"rendeu/server/internal/logging"
)

// observeRequests gives each request an ID, turns a panic into a 500 and writes the access log.
// The log has the route's pattern rather than the path, which can hold an invite code.
func (s *Server) observeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startedAt := time.Now()
		requestID := strconv.FormatUint(rand.Uint64(), 36) //nolint:gosec // A request ID is not a secret.
		writer.Header().Set("X-Request-Id", requestID)
		ctx := logging.WithRequestID(request.Context(), requestID)
		request = request.WithContext(ctx)
		recorder := &statusRecorder{ResponseWriter: writer, status: http.StatusOK}

		defer func() {
			if value := recover(); value != nil {
				s.writeError(recorder, request, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
			s.Logger.LogAttrs(ctx, getAccessLogLevel(request.Pattern, recorder.status), "request",
				slog.String("route", request.Pattern),
				slog.Int("status", recorder.status),
				slog.Int64("duration_us", time.Since(startedAt).Microseconds()))
		}()
		next.ServeHTTP(recorder, request)
	})
}

// getAccessLogLevel demotes the successes of polled routes. They would be most of the log, and
// writing the record costs as much as serving them.
func getAccessLogLevel(pattern string, status int) slog.Level {
	switch pattern {
	case "GET /healthz", "GET /readyz", "GET /tax-tables", "GET /tax-tables/latest":
		if status < http.StatusBadRequest {
			return slog.LevelDebug
		}
	}
	return slog.LevelInfo
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}
