package api

import (
	"context"
	"fmt"
	"time"

	"rendeu/server/internal/oapi"
)

const pingTimeout = time.Second

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(context.Context, oapi.GetHealthRequestObject) (oapi.GetHealthResponseObject, error) {
	return oapi.GetHealth204Response{}, nil
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ oapi.GetReadinessRequestObject) (oapi.GetReadinessResponseObject, error) {
	if err := pingDependency(ctx, s.PingMySQL); err != nil {
		return nil, fmt.Errorf("%w: ping MySQL: %w", errServiceUnavailable, err)
	}
	if err := pingDependency(ctx, s.PingRedis); err != nil {
		s.Logger.WarnContext(ctx, "Redis is unreachable", "error", err)
		return oapi.GetReadiness200JSONResponse{Status: oapi.ReadinessStatusDegraded}, nil
	}
	return oapi.GetReadiness200JSONResponse{Status: oapi.ReadinessStatusReady}, nil
}

func pingDependency(ctx context.Context, ping func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	return ping(ctx)
}
