package main

import (
	"cmp"
	"net/http"
	"time"

	"mealjot/server/dev/sample"
	"mealjot/server/internal/api"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
)

// handleSampleJournal fills the caller's account. The optional query parameter today
// (YYYY-MM-DD) is the last day, for a browser whose clock is fixed.
func handleSampleJournal(application *app.App) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		todayText := cmp.Or(r.URL.Query().Get("today"), time.Now().Format(time.DateOnly))
		today, err := time.ParseInLocation(time.DateOnly, todayText, time.Local)
		if err != nil {
			application.WriteError(w, r, apperror.New(apperror.InvalidRequest, "today is not a YYYY-MM-DD date", "today"))
			return
		}
		if err := sample.Load(r.Context(), application, api.UserID(r.Context()), today); err != nil {
			application.WriteError(w, r, err)
			return
		}
		w.WriteHeader(http.StatusNoContent)
	}
}
