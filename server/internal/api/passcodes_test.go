package api_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/servertest"
)

func failPasscode(server *servertest.Server, attemptCount int) {
	for range attemptCount {
		server.VerifyPasscode(email, "wrong").RequireError(400, api.ErrorCodeInvalidPasscode)
	}
}

func requestPasscodeFrom(server *servertest.Server, forwardedFor string) Response {
	client := server.NewClient()
	client.Headers = map[string]string{"X-Forwarded-For": forwardedFor}
	return client.Send("POST", "/auth/code", JSON{"email": uuid.NewString() + "@example.com"})
}

func TestFirstSignInNamesUserAfterLocalPartCutTo30Characters(t *testing.T) {
	user := startServer(t).SignIn(strings.Repeat("a", 40) + "@example.com").GetMe().User
	assert.Equal(t, strings.Repeat("a", 30), user.DisplayName)
	assert.False(t, user.HasChosenName)
}

func TestEmailIsTrimmedAndComparedWithoutCase(t *testing.T) {
	server := startServer(t)
	assert.Equal(t, server.SignIn(email).UserID, server.SignIn("  Ana@Example.COM ").UserID)
}

func TestSigningInAgainKeepsProfile(t *testing.T) {
	server := startServer(t)
	expected := servertest.Decode[api.Me](server.SignIn(email).UpdateMe(JSON{"displayName": "Ana", "notifyPrefs": JSON{"opened": false}}))
	server.Clock.Advance(day)
	assert.Equal(t, expected.User, server.SignIn(email).GetMe().User)
}

func TestMalformedEmailIsRefusedWithoutSendingMail(t *testing.T) {
	server := startServer(t)
	for _, address := range []string{"ana", "ana@example", "Ana <ana@example.com>", "ana@example.com\r\nBcc: ben@example.com", "a@example.com, b@example.com"} {
		message := server.NewClient().Send("POST", "/auth/code", JSON{"email": address}).RequireError(400, api.ErrorCodeInvalidRequest)
		assert.Contains(t, message, "email")
	}
	assert.Empty(t, server.Mail.ListMessages())
}

func TestPastedPasscodeMayContainSpaces(t *testing.T) {
	server := startServer(t)
	passcode := server.RequestPasscode(email)
	server.VerifyPasscode(email, " "+passcode[:3]+"\u00a0"+passcode[3:]+"\n").RequireSuccess()
}

func TestPendingPasscodeIsStoredWithoutAddressOrCode(t *testing.T) {
	server := startServer(t)
	passcode := server.RequestPasscode(email)
	assert.Empty(t, server.ListTablesContaining(email))
	assert.Empty(t, server.ListTablesContaining(","+passcode+","))
}

func TestPasscodeWorksOnceWhenVerifiedConcurrently(t *testing.T) {
	server := startServer(t)
	passcode := server.RequestPasscode(email)
	responses := repeatConcurrently(8, func() Response { return server.VerifyPasscode(email, passcode) })
	assert.Equal(t, map[int]int{200: 1, 400: 7}, countStatuses(responses))
}

func TestPasscodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	earlyPasscode, latePasscode := server.RequestPasscode(email), server.RequestPasscode("ben@example.com")
	server.Clock.Advance(10*time.Minute - time.Second)
	server.VerifyPasscode(email, earlyPasscode).RequireSuccess()
	server.Clock.Advance(time.Second)
	server.VerifyPasscode("ben@example.com", latePasscode).RequireError(400, api.ErrorCodeInvalidPasscode)
}

func TestNewPasscodeReplacesEarlierOne(t *testing.T) {
	server := startServer(t)
	earlier, later := server.RequestPasscode(email), server.RequestPasscode(email)
	server.VerifyPasscode(email, earlier).RequireError(400, api.ErrorCodeInvalidPasscode)
	server.VerifyPasscode(email, later).RequireSuccess()
}

func TestPasscodeWorksOnFifthAttempt(t *testing.T) {
	server := startServer(t)
	passcode := server.RequestPasscode(email)
	failPasscode(server, 4)
	server.VerifyPasscode(email, passcode).RequireSuccess()
}

func TestPasscodeIsVoidAfterFiveConcurrentFailures(t *testing.T) {
	server := startServer(t)
	passcode := server.RequestPasscode(email)
	repeatConcurrently(5, func() Response { return server.VerifyPasscode(email, "wrong") })
	server.VerifyPasscode(email, passcode).RequireError(400, api.ErrorCodeInvalidPasscode)
}

func TestTwentyFailuresBlockAddressForOneDay(t *testing.T) {
	server := startServer(t)
	for range 4 {
		server.RequestPasscode(email)
		failPasscode(server, 5)
	}
	server.VerifyPasscode(email, server.RequestPasscode(email)).RequireError(429, api.ErrorCodeRateLimited)
	server.Clock.Advance(day)
	server.VerifyPasscode(email, server.RequestPasscode(email)).RequireSuccess()
}

func TestAddressGetsFivePasscodesAnHour(t *testing.T) {
	server := startServer(t)
	request := func() Response { return server.NewClient().Send("POST", "/auth/code", JSON{"email": email}) }
	assert.Equal(t, map[int]int{204: 5, 429: 3}, countStatuses(repeatConcurrently(8, request)))
	assert.Equal(t, "3600", request().Header.Get("Retry-After"))
	server.Clock.Advance(time.Hour)
	request().RequireSuccess()
}

func TestIPLimitIgnoresForwardedHeaderByDefault(t *testing.T) {
	server := startServer(t, func(config *app.Config) { config.Store.PasscodeSendsPerIP = 1 })
	requestPasscodeFrom(server, "192.0.2.1").RequireSuccess()
	requestPasscodeFrom(server, "192.0.2.2").RequireError(429, api.ErrorCodeRateLimited)
}

func TestIPLimitCountsNetworksBehindTrustedProxySeparately(t *testing.T) {
	server := startServer(t, func(config *app.Config) {
		config.Store.PasscodeSendsPerIP = 1
		config.API.TrustedProxies = []string{"127.0.0.1"}
	})
	requestPasscodeFrom(server, "192.0.2.1").RequireSuccess()
	requestPasscodeFrom(server, "2001:db8::1").RequireSuccess()
	requestPasscodeFrom(server, "2001:db8::2").RequireError(429, api.ErrorCodeRateLimited)
}

func TestFailedPasscodeDeliveryIsReported(t *testing.T) {
	server := startServer(t)
	server.Mail.SetFailure(errors.New("connection refused"))
	server.NewClient().Send("POST", "/auth/code", JSON{"email": email}).RequireError(503, api.ErrorCodeUnavailable)
}

func TestFailedDeliveriesDoNotCountAgainstAddress(t *testing.T) {
	server := startServer(t)
	server.Mail.SetFailure(errors.New("connection refused"))
	for range server.Config.Store.PasscodeSendsPerEmail {
		server.NewClient().Send("POST", "/auth/code", JSON{"email": email}).RequireError(503, api.ErrorCodeUnavailable)
	}
	server.Mail.SetFailure(nil)
	server.VerifyPasscode(email, server.RequestPasscode(email)).RequireSuccess()
}

func TestRejectedRecipientIsReportedAsInvalidEmail(t *testing.T) {
	server := startServer(t)
	server.Mail.SetFailure(mail.ErrRecipientRejected)
	server.NewClient().Send("POST", "/auth/code", JSON{"email": email}).RequireError(400, api.ErrorCodeInvalidRequest)
}
