package main

import (
	"cmp"
	"encoding/json"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/cors"

	"mealjot/server/dev/standin"
	"mealjot/server/internal/account"
	"mealjot/server/internal/api"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

const maxBodyBytes = 1 << 10

var (
	estimatorModes   = []standin.Mode{"", standin.ModeOK, standin.ModeFail, standin.ModeSlow}
	transcriberModes = []standin.Mode{"", standin.ModeOK, standin.ModeFail, standin.ModeSlow, standin.ModeSilent}
)

func (s *devServer) buildHandler(previewDirectory string) http.Handler {
	authenticated := s.Router.With(s.RequireSession)
	authenticated.Put("/dev/stand-ins", s.adaptHandler(s.setStandInModes))
	authenticated.Post("/dev/billing", s.adaptHandler(s.changeEntitlement))
	authenticated.Post("/dev/sample-journal", handleSampleJournal(s.App))
	s.Router.Get("/dev/mail", s.adaptHandler(s.getLatestMail))
	if previewDirectory != "" {
		s.Router.Get("/*", http.FileServer(http.Dir(previewDirectory)).ServeHTTP)
	}
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After", "X-Request-Id"},
		MaxAge:         int(time.Hour.Seconds()),
	})(s.Router)
}

// adaptHandler writes the result of handle as JSON, or its error in the API's shape.
func (s *devServer) adaptHandler(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		result, err := handle(r)
		if err != nil {
			s.WriteError(w, r, err)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Cache-Control", "no-store")
		_ = json.NewEncoder(w).Encode(result)
	}
}

// setStandInModes handles PUT /dev/stand-ins. An absent field keeps its mode.
func (s *devServer) setStandInModes(r *http.Request) (any, error) {
	var body struct {
		Estimator   standin.Mode `json:"estimator,omitempty"`
		Transcriber standin.Mode `json:"transcriber,omitempty"`
	}
	if json.NewDecoder(r.Body).Decode(&body) != nil ||
		!slices.Contains(estimatorModes, body.Estimator) || !slices.Contains(transcriberModes, body.Transcriber) {
		return nil, apperror.New(apperror.InvalidRequest, "expected {estimator?: ok|fail|slow, transcriber?: ok|fail|slow|silent}")
	}
	s.estimator.Set(api.UserID(r.Context()), body.Estimator)
	s.transcriber.Set(api.UserID(r.Context()), body.Transcriber)
	return body, nil
}

// changeEntitlement handles POST /dev/billing and returns the account.
func (s *devServer) changeEntitlement(r *http.Request) (any, error) {
	var body struct {
		Action string       `json:"action"`
		Plan   openapi.Plan `json:"plan"`
	}
	ctx := r.Context()
	err := json.NewDecoder(r.Body).Decode(&body)
	switch {
	case err == nil && body.Action == "grant":
		_, err = s.Subscriptions.Grant(ctx, api.UserID(ctx), cmp.Or(body.Plan, openapi.PlanYearly))
	case err == nil && body.Action == "expire":
		err = s.Subscriptions.Revoke(ctx, api.UserID(ctx))
	default:
		err = apperror.New(apperror.InvalidRequest, "expected {action: grant|expire, plan?: monthly|yearly}")
	}
	if err != nil {
		return nil, err
	}
	return s.Accounts.Get(ctx, api.UserID(ctx))
}

// getLatestMail handles GET /dev/mail?to=ADDRESS.
func (s *devServer) getLatestMail(r *http.Request) (any, error) {
	recipient, err := account.NormalizeEmail(r.URL.Query().Get("to"))
	if err != nil {
		return nil, err
	}
	message, isFound := s.mailbox.FindLatest(recipient)
	if !isFound {
		return nil, apperror.New(apperror.NotFound, "no message was sent to this address")
	}
	return message, nil
}
