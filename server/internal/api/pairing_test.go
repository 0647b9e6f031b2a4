package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

func getAnniversary(client *servertest.Client) string {
	return client.GetMe().Couple.MustGet().Anniversary.MustGet().String()
}

func TestInviteCodeHasEightLettersWithoutIAndO(t *testing.T) {
	user := startServer(t).CreateUser()
	for range 20 {
		assert.Regexp(t, "^[A-HJ-NP-Z]{8}$", user.CreateInviteCode())
	}
}

func TestMeShowsInviteCodeUntilItExpires(t *testing.T) {
	server := startServer(t)
	user := server.CreateUser()
	code := user.CreateInviteCode()
	assert.Equal(t, code, user.GetMe().InviteCode.MustGet().Code)
	server.Clock.Advance(48 * time.Hour)
	assert.True(t, user.GetMe().InviteCode.IsNull())
}

func TestJoiningIgnoresCaseSpacesAndHyphens(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateUser(), server.CreateUser()
	code := strings.ToLower(ana.CreateInviteCode())
	ben.JoinCouple(" " + code[:4] + " - " + code[4:]).RequireSuccess()
	assert.Equal(t, api.CoupleStatusActive, ana.GetMe().Couple.MustGet().Status)
	assert.Equal(t, ben.UserID, ana.GetMe().Partner.MustGet().ID)
	assert.Equal(t, ana.UserID, ben.GetMe().Partner.MustGet().ID)
}

func TestOwnCodeIsRefused(t *testing.T) {
	user := startServer(t).CreateUser()
	user.JoinCouple(user.CreateInviteCode()).RequireError(400, api.ErrorCodeOwnCode)
}

func TestInviteCodeExpiresAfter48Hours(t *testing.T) {
	server := startServer(t)
	earlyCode, lateCode := server.CreateUser().CreateInviteCode(), server.CreateUser().CreateInviteCode()
	server.Clock.Advance(48*time.Hour - time.Second)
	server.CreateUser().JoinCouple(earlyCode).RequireSuccess()
	server.Clock.Advance(time.Second)
	server.CreateUser().JoinCouple(lateCode).RequireError(400, api.ErrorCodeInvalidCode)
}

func TestUsedCodeStaysInvalidAfterUnpairing(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateUser(), server.CreateUser()
	code := ana.CreateInviteCode()
	ben.CoupleID = servertest.Decode[api.Me](ben.JoinCouple(code)).Couple.MustGet().ID
	ben.DissolveCouple().RequireSuccess()
	ben.JoinCouple(code).RequireError(400, api.ErrorCodeInvalidCode)
}

func TestNewInviteCodeReplacesEarlierOne(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateUser(), server.CreateUser()
	earlier, later := ana.CreateInviteCode(), ana.CreateInviteCode()
	ben.JoinCouple(earlier).RequireError(400, api.ErrorCodeInvalidCode)
	ben.JoinCouple(later).RequireSuccess()
}

func TestPairedUserCanNeitherJoinNorInvite(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateActiveCouple()
	ana.JoinCouple(server.CreateUser().CreateInviteCode()).RequireError(409, api.ErrorCodeAlreadyPaired)
	ana.Send("POST", "/couples/code", nil).RequireError(409, api.ErrorCodeAlreadyPaired)
}

func TestJoiningDeletesJoinersPendingCoupleAndCode(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateUser(), server.CreateUser()
	unusedCode := ben.CreateInviteCode()
	servertest.PairUsers(ana, ben)
	server.CreateUser().JoinCouple(unusedCode).RequireError(400, api.ErrorCodeInvalidCode)
	assert.Equal(t, 1, server.CountRows("couples"))
}

func TestEnteringEachOthersCodesAtOnceCreatesOneCouple(t *testing.T) {
	server := startServer(t)
	for range raceRoundCount {
		ana, ben := server.CreateUser(), server.CreateUser()
		anaCode, benCode := ana.CreateInviteCode(), ben.CreateInviteCode()
		responses := servertest.RunConcurrently(
			func() Response { return ana.JoinCouple(benCode) },
			func() Response { return ben.JoinCouple(anaCode) })
		assert.Equal(t, map[int]int{200: 1, 409: 1}, countStatuses(responses))
	}
	assert.Equal(t, raceRoundCount, server.CountRows("couples"))
}

func TestOneOfTwoConcurrentJoinersGetsTheCode(t *testing.T) {
	server := startServer(t)
	for range raceRoundCount {
		code, ben, cleo := server.CreateUser().CreateInviteCode(), server.CreateUser(), server.CreateUser()
		responses := servertest.RunConcurrently(
			func() Response { return ben.JoinCouple(code) },
			func() Response { return cleo.JoinCouple(code) })
		assert.Equal(t, map[int]int{200: 1, 400: 1}, countStatuses(responses))
	}
}

func TestUserWhoJoinsWhileBeingJoinedGetsOnePartner(t *testing.T) {
	server := startServer(t)
	for range raceRoundCount {
		ana, ben := server.CreateUser(), server.CreateUser()
		anaCode, cleoCode := ana.CreateInviteCode(), server.CreateUser().CreateInviteCode()
		statuses := countStatuses(servertest.RunConcurrently(
			func() Response { return ana.JoinCouple(cleoCode) },
			func() Response { return ben.JoinCouple(anaCode) }))
		assert.Equal(t, 1, statuses[200])
		assert.Equal(t, 1, statuses[400]+statuses[409])
	}
}

func TestTenWrongInviteCodesBlockUserForOneHour(t *testing.T) {
	server := startServer(t)
	code, user := server.CreateUser().CreateInviteCode(), server.CreateUser()
	responses := repeatConcurrently(12, func() Response { return user.JoinCouple("OOOOOOOO") })
	assert.Equal(t, map[int]int{400: 10, 429: 2}, countStatuses(responses))
	user.JoinCouple(code).RequireError(429, api.ErrorCodeRateLimited)
	server.Clock.Advance(time.Hour)
	user.JoinCouple(code).RequireSuccess()
}

func TestCoupleCreatedAtIsTimeOfPairing(t *testing.T) {
	server := startServer(t)
	code := server.CreateUser().CreateInviteCode()
	server.Clock.Advance(day)
	couple := servertest.Decode[api.Me](server.CreateUser().JoinCouple(code)).Couple.MustGet()
	assert.WithinDuration(t, server.Clock.Now(), couple.CreatedAt, 0)
}

func TestInvitersAnniversaryWinsOnJoining(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateUser(), server.CreateUser()
	ana.SetAnniversary("2020-02-29").RequireSuccess()
	ben.SetAnniversary("2021-01-01").RequireSuccess()
	servertest.PairUsers(ana, ben)
	assert.Equal(t, "2020-02-29", getAnniversary(ben))
}

func TestJoinersAnniversaryIsKeptWhenInviterHasNone(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateUser(), server.CreateUser()
	ben.SetAnniversary("2021-01-01").RequireSuccess()
	servertest.PairUsers(ana, ben)
	assert.Equal(t, "2021-01-01", getAnniversary(ana))
}

func TestAnniversaryCanBeCleared(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.SetAnniversary("2021-01-01").RequireSuccess()
	ben.SetAnniversary(nil).RequireSuccess()
	assert.True(t, ana.GetMe().Couple.MustGet().Anniversary.IsNull())
}

func TestAnniversaryMustNotBeAfterTodayInUTCPlus14(t *testing.T) {
	server := startServer(t)
	user := server.CreateUser()
	midnightInUTCPlus14 := time.Date(2027, time.March, 10, 10, 0, 0, 0, time.UTC)
	server.Clock.Advance(midnightInUTCPlus14.Sub(servertest.StartTime) - time.Second)
	user.SetAnniversary("2027-03-11").RequireError(400, api.ErrorCodeFutureAnniversary)
	server.Clock.Advance(time.Second)
	user.SetAnniversary("2027-03-11").RequireSuccess()
}
