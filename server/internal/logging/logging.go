// Package logging adds request IDs to log records and adapts slog for the libraries in use.
package logging

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

type requestIDKey struct{}

// WithRequestID returns a context whose log records carry requestID.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

// NewLogger returns a logger that adds the request ID of each record's context.
func NewLogger(handler slog.Handler) *slog.Logger {
	return slog.New(requestIDHandler{handler})
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, isPresent := ctx.Value(requestIDKey{}).(string); isPresent {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return requestIDHandler{h.Handler.WithAttrs(attributes)}
}

func (h requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{h.Handler.WithGroup(name)}
}

// RedirectRedisLog sends the process-wide log of go-redis to logger.
func RedirectRedisLog(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger})
}

type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
