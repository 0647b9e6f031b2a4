package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/jobs"
	"twofoil/server/internal/servertest"
)

func TestDeletedUsersSessionsAreRevoked(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)
	phone.DeleteMe().RequireSuccess()
	tablet.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestSameAddressStartsEmptyAccountAfterDeletion(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	ana.UpdateMe(JSON{"displayName": "Ana"}).RequireSuccess()
	ana.DeleteMe().RequireSuccess()
	me := server.SignIn(ana.Email).GetMe()
	assert.NotEqual(t, ana.UserID, me.User.ID)
	assert.False(t, me.User.HasChosenName)
	assert.True(t, me.Couple.IsNull())
	assert.True(t, me.DissolvedCouple.IsNull())
}

func TestDeletedUserLeavesNoRowOrObjectInActiveOrDissolvedCouples(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	ana.CreatePhoto(nil)
	ana.DissolveCouple().RequireSuccess()
	cleo := server.CreateUser()
	servertest.PairUsers(ana, cleo)
	servertest.OpenCountry(ana, cleo, "IT")
	ana.UpdateMe(JSON{"avatarKey": ana.UploadFile("avatar")}).RequireSuccess()
	ana.AskPartner("ES").RequireSuccess()
	ana.CreateComment(ana.CreatePhoto(JSON{"tripId": ana.CreateTrip(nil).ID}).ID, "Hello")
	ana.UploadFile("video")
	server.Clock.Advance(jobs.ObjectDeletionMinAge)
	server.RequestPasscode(ana.Email)

	ana.DeleteMe().RequireSuccess()
	server.RunJobs(jobs.DeleteObjects)
	assert.Empty(t, server.ListTablesContaining(ana.UserID.String()))
	assert.Empty(t, server.ListTablesContaining(ana.Email))
	assert.Zero(t, server.CountRows("passcodes"))
	assert.Zero(t, server.CountObjects())
}

func TestPartnersMemoryOnDeletedUsersTripFollows30DayRule(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	ben.CreatePhoto(JSON{"tripId": ana.CreateTrip(nil).ID})
	ana.DeleteMe().RequireSuccess()
	server.Clock.Advance(29 * day)
	runCleanupJobs(server)
	assert.Equal(t, 1, server.CountRows("memories"))
	assert.Equal(t, 2, server.CountObjects())
	server.Clock.Advance(day)
	runCleanupJobs(server)
	assert.Zero(t, server.CountRows("memories"))
	assert.Zero(t, server.CountObjects())
}

func TestPartnerIsPromisedNoRestoreAfterAccountDeletion(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.DeleteMe().RequireSuccess()
	me := ben.GetMe()
	assert.True(t, me.Couple.IsNull())
	assert.True(t, me.DissolvedCouple.MustGet().PartnerName.IsNull())
	assert.True(t, me.DissolvedCouple.MustGet().RestorableUntil.IsNull())
}

func TestBothPartnersDeletingAtOnceLeaveNoCouple(t *testing.T) {
	server := startServer(t)
	for range raceRoundCount {
		ana, ben := server.CreateCoupleWithItaly()
		assert.Equal(t, map[int]int{204: 2}, countStatuses(servertest.RunConcurrently(ana.DeleteMe, ben.DeleteMe)))
	}
	assert.Zero(t, server.CountRows("couples"))
}

func TestDeletionRacingJoinLeavesJoinerUnpaired(t *testing.T) {
	server := startServer(t)
	for range raceRoundCount {
		ana, ben := server.CreateUser(), server.CreateUser()
		code := ana.CreateInviteCode()
		responses := servertest.RunConcurrently(ana.DeleteMe, func() Response { return ben.JoinCouple(code) })
		responses[0].RequireSuccess()
		assert.Contains(t, []int{200, 400}, responses[1].Status)
		assert.True(t, ben.GetMe().Couple.IsNull())
	}
}

func TestDeletionRacingWritesLeavesNoRowOfUser(t *testing.T) {
	server := startServer(t)
	for range raceRoundCount {
		ana, ben := server.CreateCoupleWithItaly()
		memoryID, key := ana.CreatePhoto(nil).ID, ana.UploadFile("photo")
		responses := servertest.RunConcurrently(
			ana.DeleteMe,
			func() Response { return ana.PostMemory(key, nil) },
			func() Response { return ana.RequestUploadURL("avatar", nil) },
			func() Response { return ben.PostComment(memoryID, "Hello") },
			func() Response { return ben.PutScratch("FR", 1) })
		assert.Zero(t, countStatuses(responses)[500])
		assert.Empty(t, server.ListTablesContaining(ana.UserID.String()))
	}
}
