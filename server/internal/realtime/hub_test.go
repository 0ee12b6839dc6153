package realtime_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/realtime"
)

func TestPushIsAnnouncedOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp()
	socket := server.StartSecondInstance().Subscribe(server.LogIn(phone.Account.Email).Token)

	phone.PushMeals(apitest.BuildMeal())

	assert.Equal(t, "changes", socket.ReadEvent())
}

func TestPushIsNotAnnouncedToAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.SignUp(), server.SignUp()
	ownerSocket, otherSocket := server.Subscribe(owner.Token), server.Subscribe(other.Token)

	owner.PushMeals(apitest.BuildMeal())
	ownerSocket.ReadEvent()
	other.Post("/auth/logout", nil)

	// Notifications arrive in order, so a leaked event would precede the close.
	assert.Equal(t, realtime.CloseUnauthorized, otherSocket.ReadCloseCode())
}

func TestLogoutClosesOnlyItsSessionsSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	secondInstance, phone := server.StartSecondInstance(), server.SignUp()
	tablet := server.LogIn(phone.Account.Email)
	phoneSocket, tabletSocket := secondInstance.Subscribe(phone.Token), secondInstance.Subscribe(tablet.Token)

	phone.Post("/auth/logout", nil)
	tablet.PushMeals(apitest.BuildMeal())

	assert.Equal(t, realtime.CloseUnauthorized, phoneSocket.ReadCloseCode())
	assert.Equal(t, "changes", tabletSocket.ReadEvent())
}

func TestSocketWithoutAnActiveSessionIsClosed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signedOut := server.SignUp()
	signedOut.Post("/auth/logout", nil)
	for name, token := range map[string]string{"no token": "", "malformed token": "token", "revoked session": signedOut.Token} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, realtime.CloseUnauthorized, server.OpenSocket(token).ReadCloseCode())
		})
	}
}

func TestClientsReconnectAfterTheListenerDisconnects(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()
	firstSocket := server.Subscribe(client.Token)

	_, err := server.Pool.Exec(t.Context(),
		"select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'")
	require.NoError(t, err)
	require.Equal(t, websocket.CloseServiceRestart, firstSocket.ReadCloseCode())
	secondSocket := server.Subscribe(client.Token)
	client.PushMeals(apitest.BuildMeal())

	assert.Equal(t, "changes", secondSocket.ReadEvent())
}

func TestShutdownClosesSocketsWithServiceRestart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.Subscribe(server.SignUp().Token)

	server.Realtime.Close()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}
