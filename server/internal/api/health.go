package api

import (
	"context"
	"time"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

const readinessTimeout = 2 * time.Second

// GetHealth handles GET /healthz.
func (*Server) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

// ProbeHealth handles HEAD /healthz.
func (*Server) ProbeHealth(context.Context, openapi.ProbeHealthRequestObject) (openapi.ProbeHealthResponseObject, error) {
	return openapi.ProbeHealth204Response{}, nil
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, apperror.Wrap(apperror.ServiceUnavailable, "the database is unavailable", err)
	}
	return openapi.GetReadiness204Response{}, nil
}
