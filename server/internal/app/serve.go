package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/hibiken/asynq"

	"rendeu/server/internal/jobs"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve handles requests on listener and runs the jobs. When ctx ends, it stops accepting
// connections and waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	redisOptions := a.redis.Options()
	stopJobs, err := jobs.Start(jobs.Settings{
		Redis: asynq.RedisClientOpt{
			Network:   redisOptions.Network,
			Addr:      redisOptions.Addr,
			Username:  redisOptions.Username,
			Password:  redisOptions.Password,
			DB:        redisOptions.DB,
			TLSConfig: redisOptions.TLSConfig,
		},
		Queue:    a.config.RedisNamespace,
		Interval: a.config.JobInterval,
	}, a.logger, a.Jobs...)
	if err != nil {
		return err
	}
	defer stopJobs()

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "listening", "listen_address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	a.logger.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return fmt.Errorf("wait for requests in progress: %w", err)
	}
	return nil
}

// Listen opens the listener that HTTP_ADDRESS names.
func Listen(ctx context.Context, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot listen on %s (set by HTTP_ADDRESS): %w", address, err)
	}
	return listener, nil
}
