package api_test

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
	"twofoil/server/internal/store"
)

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)
	phone.Send("DELETE", "/auth/session", nil).RequireSuccess()
	phone.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
	tablet.Send("GET", "/me", nil).RequireSuccess()
}

func TestUnusedSessionExpires(t *testing.T) {
	server := startServer(t)
	user := server.CreateUser()
	server.Clock.Advance(store.SessionLifetime)
	user.Send("POST", "/auth/refresh", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestRefreshedSessionOutlastsItsFirstExpiry(t *testing.T) {
	server := startServer(t)
	user := server.CreateUser()
	server.Clock.Advance(store.SessionLifetime - day)
	user.Token = servertest.Decode[api.Session](user.Send("POST", "/auth/refresh", nil)).Token
	server.Clock.Advance(2 * day)
	runCleanupJobs(server)
	assert.Equal(t, user.UserID, user.GetMe().User.ID)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	server := startServer(t)
	user, other := server.CreateUser(), server.CreateUser()
	user.Token = user.Token[:strings.LastIndex(user.Token, ".")] + other.Token[strings.LastIndex(other.Token, "."):]
	user.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestExportTokenIsNotASessionToken(t *testing.T) {
	user, _ := startServer(t).CreateActiveCouple()
	user.Token = path.Base(user.CreateExport().URL)
	user.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestCleanupKeepsRecordsUntilTheyExpire(t *testing.T) {
	server := startServer(t)
	server.CreateUser().CreateInviteCode()
	server.RequestPasscode(email)
	runCleanupJobs(server)
	assert.Equal(t, []string{"couples", "invite_codes", "passcodes", "rate_counters", "sessions", "users"}, server.ListTablesContaining(""))
	server.Clock.Advance(store.SessionLifetime)
	runCleanupJobs(server)
	assert.Equal(t, []string{"couples", "users"}, server.ListTablesContaining(""))
}
