package main

import (
	"errors"
	"net/http"

	"mealjot/server/internal/app"
)

func handleSampleJournal(application *app.App) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		application.WriteError(w, r, errors.ErrUnsupported)
	}
}
