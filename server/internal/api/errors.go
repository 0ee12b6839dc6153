package api

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/database"
)

// The status that nginx logs for a client that disconnected; it keeps these out of the 5xx rate.
const statusClientClosedRequest = 499

// WriteError answers with the API's error shape. Server faults are logged, and their cause hidden.
func (s *Server) WriteError(w http.ResponseWriter, r *http.Request, err error) {
	appError := classifyError(err)
	status := appError.Status()
	if status >= http.StatusInternalServerError {
		if errors.Is(r.Context().Err(), context.Canceled) {
			status = statusClientClosedRequest
		} else {
			s.Logger.Error("request failed", "request_id", w.Header().Get(requestIDHeader), "error", err)
		}
	}
	if appError.RetryAfter > 0 || status == http.StatusRequestEntityTooLarge {
		w.Header().Set("Retry-After", strconv.Itoa(max(1, int(math.Ceil(appError.RetryAfter.Seconds())))))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// A failed write means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(appError.Body())
}

// writeRequestError answers a request that could not be decoded or validated.
func (s *Server) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	invalidRequest := apperror.FromValidation(err)
	invalidRequest.Cause = err
	s.WriteError(w, r, invalidRequest)
}

func classifyError(err error) *apperror.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.PayloadTooLarge, fmt.Sprintf("request body exceeds the limit of %d bytes", sizeError.Limit))
	}
	if errors.Is(err, errTooManyJSONValues) {
		return errTooManyJSONValues
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsUnavailable(err) {
		return apperror.New(apperror.ServiceUnavailable, "the database is unavailable")
	}
	return apperror.New(apperror.InternalError, "internal error")
}
