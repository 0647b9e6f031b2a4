package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"twofoil/server/internal/api"
	"twofoil/server/internal/jobs"
	"twofoil/server/internal/servertest"
)

// createCoupleWithAlbum returns a couple in which each member has a row in every table of the album.
func createCoupleWithAlbum(server *servertest.Server) (memberA, memberB *servertest.Client) {
	memberA, memberB = server.CreateCoupleWithItaly()
	memberA.SetAnniversary("2020-02-29").RequireSuccess()
	for _, member := range []*servertest.Client{memberA, memberB} {
		server.Clock.Advance(time.Second)
		member.AskPartner("ES").RequireSuccess()
		member.UploadFile("video")
		memory := member.CreatePhoto(JSON{"tripId": member.CreateTrip(nil).ID})
		memberA.CreateComment(memory.ID, "From A")
		memberB.CreateComment(memory.ID, "From B")
	}
	return memberA, memberB
}

// readCoupleData returns what a member sees of the couple, without signed URLs.
func readCoupleData(member *servertest.Client) []any {
	data := []any{member.GetMe().Couple, member.GetStates(), member.ListTrips("")}
	for _, memory := range member.ListMemories("").Memories {
		memory.ThumbnailURL.SetNull()
		data = append(data, memory, member.ListComments(memory.ID))
	}
	return data
}

func TestUnpairingEndsBothMembersAccess(t *testing.T) {
	ana, ben := createCoupleWithAlbum(startServer(t))
	mediaKey := ana.ListMemories("").Memories[0].MediaKey
	ana.DissolveCouple().RequireSuccess()
	for _, member := range []*servertest.Client{ana, ben} {
		assert.True(t, member.GetMe().Couple.IsNull())
		assert.Empty(t, member.GetStates())
		member.Send("GET", "/memories", nil).RequireError(403, api.ErrorCodeCoupleRequired)
		member.Send("GET", "/media/"+mediaKey.String(), nil).RequireError(404, api.ErrorCodeNotFound)
	}
}

func TestPartnerLearnsWhoUnpairedAndUntilWhenItIsRestorable(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.UpdateMe(JSON{"displayName": "Ana"}).RequireSuccess()
	assert.True(t, servertest.Decode[api.Me](ana.DissolveCouple()).DissolvedCouple.MustGet().IsDissolvedByMe)
	dissolved := ben.GetMe().DissolvedCouple.MustGet()
	assert.False(t, dissolved.IsDissolvedByMe)
	assert.Equal(t, "Ana", dissolved.PartnerName.MustGet())
	assert.WithinDuration(t, servertest.StartTime.Add(30*day), dissolved.RestorableUntil.MustGet(), 0)
}

func TestRepeatedUnpairingChangesNothing(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	ana.DissolveCouple().RequireSuccess()
	expected := ben.GetMe()
	server.Clock.Advance(day)
	assert.Equal(t, expected, servertest.Decode[api.Me](ben.DissolveCouple()))
}

func TestDelayedUnpairingLeavesNewCoupleActive(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateActiveCouple()
	delayed := *ana
	ana.DissolveCouple().RequireSuccess()
	servertest.PairUsers(ana, server.CreateUser())
	delayed.DissolveCouple().RequireSuccess()
	assert.Equal(t, ana.CoupleID, ana.GetMe().Couple.MustGet().ID)
}

func TestPairingAgainOnDay29RestoresEverything(t *testing.T) {
	server := startServer(t)
	ana, ben := createCoupleWithAlbum(server)
	expected := readCoupleData(ana)
	ana.DissolveCouple().RequireSuccess()
	server.Clock.Advance(30*day - time.Second)
	runCleanupJobs(server)
	servertest.PairUsers(ben, ana)
	server.Clock.Advance(60 * day)
	runCleanupJobs(server)
	assert.Equal(t, expected, readCoupleData(ana))
	assert.Equal(t, 4, server.CountObjects(), "two photos with their thumbnails")
}

func TestPairingAgainRestoresAfterAnotherPartnerInBetween(t *testing.T) {
	server := startServer(t)
	ana, ben := createCoupleWithAlbum(server)
	expected := readCoupleData(ben)
	ana.DissolveCouple().RequireSuccess()
	servertest.PairUsers(ana, server.CreateUser())
	ana.DissolveCouple().RequireSuccess()
	servertest.PairUsers(ana, ben)
	assert.Equal(t, expected, readCoupleData(ben))
}

func TestPairingAgainAfterDay30StartsEmptyEvenBeforePurge(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	ana.DissolveCouple().RequireSuccess()
	server.Clock.Advance(30 * day)
	assert.True(t, ana.GetMe().DissolvedCouple.IsNull())
	servertest.PairUsers(ana, ben)
	assert.Empty(t, ana.GetStates())
}

func TestNoRowOrObjectRemainsAfterDay30(t *testing.T) {
	server := startServer(t)
	ana, _ := createCoupleWithAlbum(server)
	ana.DissolveCouple().RequireSuccess()
	server.Clock.Advance(30 * day)
	runCleanupJobs(server)
	assert.Equal(t, []string{"sessions", "users"}, server.ListTablesContaining(""))
	assert.Zero(t, server.CountObjects())
}

func TestConcurrentPurgesDeleteEveryDueCoupleAndNoOther(t *testing.T) {
	server := startServer(t)
	for range 3 {
		member, _ := createCoupleWithAlbum(server)
		member.DissolveCouple().RequireSuccess()
	}
	ana, _ := createCoupleWithAlbum(server)
	expected := readCoupleData(ana)
	server.Clock.Advance(30 * day)
	var workers errgroup.Group
	for range 3 {
		workers.Go(func() error { return server.Jobs[jobs.PurgeDissolvedCouples].Run(t.Context()) })
	}
	require.NoError(t, workers.Wait())
	assert.Equal(t, 1, server.CountRows("couples"))
	assert.Equal(t, expected, readCoupleData(ana))
}

func TestPurgeSparesCoupleThatIsBeingRestored(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	ana.DissolveCouple().RequireSuccess()
	server.Clock.Advance(30*day - time.Second)
	code := ana.CreateInviteCode()

	// The join marks the invite as used after it has restored the couple, so this lock pauses it there.
	inviteLock := server.LockRows("invite_codes")
	joined := make(chan Response)
	go func() { joined <- ben.JoinCouple(code) }()
	server.WaitForBlockedQueries(1)
	server.Clock.Advance(time.Second)
	server.RunJobs(jobs.PurgeDissolvedCouples)
	require.NoError(t, inviteLock.Rollback())

	(<-joined).RequireSuccess()
	assert.Equal(t, api.CountryStateStateOpen, ana.GetStates()["IT"].State)
}

func TestWriteThatWaitsForUnpairingIsRefused(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	coupleLock := server.LockRows("couples")
	dissolved, scratched := make(chan Response), make(chan Response)
	go func() { dissolved <- ana.DissolveCouple() }()
	server.WaitForBlockedQueries(1)
	go func() { scratched <- ben.PutScratch("IT", 1) }()
	server.WaitForBlockedQueries(2)
	require.NoError(t, coupleLock.Rollback())

	(<-dissolved).RequireSuccess()
	(<-scratched).RequireError(403, api.ErrorCodeCoupleRequired)
}

func TestNewPartnerSeesNothingOfPreviousCouple(t *testing.T) {
	server := startServer(t)
	ana, _ := createCoupleWithAlbum(server)
	ana.DissolveCouple().RequireSuccess()
	cleo := server.CreateUser()
	servertest.PairUsers(ana, cleo)
	for _, member := range []*servertest.Client{ana, cleo} {
		assert.True(t, member.GetMe().Couple.MustGet().Anniversary.IsNull())
		assert.Empty(t, member.GetStates())
		assert.Empty(t, member.ListTrips(""))
		assert.Empty(t, member.ListMemories("").Memories)
	}
}

func TestQueuedWritesOfPreviousCoupleNeverReachNewOne(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	queued, pendingKey := *ana, ana.UploadFile("photo")
	ana.DissolveCouple().RequireSuccess()
	cleo := server.CreateUser()
	servertest.PairUsers(ana, cleo)
	servertest.OpenCountry(ana, cleo, "IT")

	queued.PutScratch("FR", 1).RequireError(409, api.ErrorCodeCoupleMismatch)
	queued.PostTrip(nil).RequireError(409, api.ErrorCodeCoupleMismatch)
	queued.RequestUploadURL("photo", JSON{"coupleId": queued.CoupleID}).RequireError(409, api.ErrorCodeCoupleMismatch)
	queued.PostMemory(pendingKey, nil).RequireError(409, api.ErrorCodeCoupleMismatch)
	ana.PostMemory(pendingKey, nil).RequireError(409, api.ErrorCodeUploadMissing)
}
