package api_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

func undoScratch(client *servertest.Client, iso2 string) Response {
	return client.Send("DELETE", "/scratch/"+iso2, nil)
}

func TestStatesAreEmptyWithoutActiveCouple(t *testing.T) {
	response := startServer(t).CreateUser().Send("GET", "/states", nil).RequireSuccess()
	assert.JSONEq(t, `{"coupleId": null, "states": []}`, string(response.Body))
}

func TestScratchFinishesAtExactly70Percent(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	assert.Equal(t, api.CountryStateStateLocked, servertest.Decode[api.CountryState](ana.PutScratch("IT", math.Nextafter(0.7, 0))).State)
	assert.Equal(t, api.CountryStateStateHalfA, servertest.Decode[api.CountryState](ana.PutScratch("IT", 0.7)).State)
}

func TestBothPartnersSeeWhichMemberHasFinished(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	ben.FinishScratch("FR")
	for _, member := range []*servertest.Client{ana, ben} {
		states := member.GetStates()
		assert.Equal(t, api.CountryStateStateHalfA, states["IT"].State)
		assert.Equal(t, api.CountryStateStateHalfB, states["FR"].State)
	}
}

func TestOlderWriteKeepsHighestProgress(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.PutScratch("IT", 0.5).RequireSuccess()
	ana.PutScratch("IT", 0.2).RequireSuccess()
	assert.Equal(t, 0.5, ana.GetStates()["IT"].MyProgress)
	assert.Equal(t, 0.5, ben.GetStates()["IT"].PartnerProgress)
}

func TestCountryOpensAtLaterFinishTime(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	ana.PutScratch("IT", 0.8).RequireSuccess()
	server.Clock.Advance(day)
	ben.FinishScratch("IT")
	server.Clock.Advance(day)
	state := ana.FinishScratch("IT")
	assert.Equal(t, api.CountryStateStateOpen, state.State)
	assert.WithinDuration(t, servertest.StartTime.Add(day), state.OpenedAt.MustGet(), 0)
}

func TestFinishingAtOnceOpensCountryAndNotifiesEachPartnerOnce(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	var expected []string
	for _, iso2 := range raceCountries {
		servertest.RunConcurrently(
			func() Response { return ana.PutScratch(iso2, 1) },
			func() Response { return ben.PutScratch(iso2, 1) })
		expected = append(expected, "opened "+iso2)
	}
	assert.ElementsMatch(t, expected, ana.SummarizeNotifications())
	assert.ElementsMatch(t, expected, ben.SummarizeNotifications())
}

func TestUndoResetsOwnScratchAndIncrementsRevision(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	undoScratch(ana, "IT").RequireSuccess()
	state := ana.GetStates()["IT"]
	assert.Equal(t, api.CountryStateStateLocked, state.State)
	assert.Zero(t, state.MyProgress)
	assert.EqualValues(t, 1, state.Revision)
}

func TestUndoDeletesPartnersUnreadNotification(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	ana.FinishScratch("FR")
	undoScratch(ana, "IT").RequireSuccess()
	assert.Equal(t, []string{"yourTurn FR"}, ben.SummarizeNotifications())
}

func TestWriteFromBeforeUndoChangesNothing(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	undoScratch(ana, "IT").RequireSuccess()
	assert.Zero(t, ana.FinishScratch("IT").MyProgress)
	assert.Empty(t, ben.ListNotifications())
}

func TestWriteWithCurrentRevisionFinishesAfterUndo(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	revision := servertest.Decode[api.CountryState](undoScratch(ana, "IT")).Revision
	ana.Send("PUT", "/scratch/IT", JSON{"coupleId": ana.CoupleID, "progress": 0.8, "revision": revision}).RequireSuccess()
	assert.Equal(t, api.CountryStateStateHalfA, ana.GetStates()["IT"].State)
}

func TestOpenCountryCannotBeUndone(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	undoScratch(ana, "IT").RequireError(409, api.ErrorCodeCountryOpen)
	assert.Equal(t, api.CountryStateStateOpen, ana.GetStates()["IT"].State)
}

func TestUndoRacingPartnersFinishNeverRevertsOpenCountry(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	for _, iso2 := range raceCountries {
		ana.FinishScratch(iso2)
		responses := servertest.RunConcurrently(
			func() Response { return ben.PutScratch(iso2, 1) },
			func() Response { return undoScratch(ana, iso2) })
		assert.Equal(t, servertest.Decode[api.CountryState](responses[0]).State, ben.GetStates()[iso2].State)
	}
}

func TestCelebrationIsRecordedPerPartnerForOpenCountriesOnly(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	ana.FinishScratch("FR")
	ana.Send("POST", "/states/celebrated", JSON{"coupleId": ana.CoupleID, "iso2s": []string{"IT", "FR"}}).RequireSuccess()
	assert.True(t, ana.GetStates()["IT"].IsCelebrated)
	assert.False(t, ana.GetStates()["FR"].IsCelebrated)
	assert.False(t, ben.GetStates()["IT"].IsCelebrated)
}

func TestAskIsLimitedToOncePer12Hours(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateActiveCouple()
	ana.AskPartner("ES").RequireSuccess()
	server.Clock.Advance(11 * time.Hour)
	refusal := ana.AskPartner("ES")
	refusal.RequireError(429, api.ErrorCodeAlreadyAsked)
	assert.Equal(t, "3600", refusal.Header.Get("Retry-After"))
	server.Clock.Advance(time.Hour)
	ana.AskPartner("ES").RequireSuccess()
	ana.AskPartner("ES").RequireError(429, api.ErrorCodeAlreadyAsked)
}

func TestAskLimitIsPerSenderAndCountry(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.AskPartner("ES").RequireSuccess()
	ana.AskPartner("FR").RequireSuccess()
	ben.AskPartner("ES").RequireSuccess()
}

func TestConcurrentAsksNotifyOnce(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	repeatConcurrently(8, func() Response { return ana.AskPartner("ES") })
	assert.Equal(t, []string{"askScratch ES"}, ben.SummarizeNotifications())
}

func TestStatesShowWhenCallerCanAskAgain(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	ana.AskPartner("ES").RequireSuccess()
	assert.WithinDuration(t, servertest.StartTime.Add(12*time.Hour), ana.GetStates()["ES"].NextAskAt.MustGet(), 0)
}

func TestAskIsRefusedOncePartnerHasFinished(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ben.FinishScratch("ES")
	ana.AskPartner("ES").RequireError(409, api.ErrorCodePartnerFinished)
}
