package api

import (
	"context"
	"net/http"

	"mealjot/server/internal/journal"
	"mealjot/server/internal/openapi"
)

// PullChanges handles GET /sync.
func (s *Server) PullChanges(ctx context.Context, request openapi.PullChangesRequestObject) (openapi.PullChangesResponseObject, error) {
	page, err := s.Journal.Pull(ctx, getSession(ctx), request.Params.Since)
	return pageResponse{page}, err
}

// PushChanges handles POST /sync.
func (s *Server) PushChanges(ctx context.Context, request openapi.PushChangesRequestObject) (openapi.PushChangesResponseObject, error) {
	results, err := s.Journal.Push(ctx, getSession(ctx), *request.Body)
	return openapi.PushChanges200JSONResponse{Results: results}, err
}

// pageResponse replaces the generated response type, which would encode every record again.
type pageResponse struct {
	page *journal.Page
}

func (response pageResponse) VisitPullChangesResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	_, err := w.Write(response.page.Encode())
	return err
}
