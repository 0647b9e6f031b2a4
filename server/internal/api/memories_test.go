package api_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

func listMemoryIDs(memories []api.Memory) []uuid.UUID {
	var ids []uuid.UUID
	for _, memory := range memories {
		ids = append(ids, memory.ID)
	}
	return ids
}

func TestPartnerDownloadsPostedPhotoThroughOneHourURL(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	ana.CreatePhoto(nil)
	memory := ben.ListMemories("iso2=IT").Memories[0]
	link := servertest.Decode[api.GetMediaURL200JSONResponse](ben.Send("GET", "/media/"+memory.MediaKey.String(), nil))
	for _, url := range []string{link.URL, memory.ThumbnailURL.MustGet()} {
		assert.Contains(t, url, "X-Amz-Expires=3600")
		assert.Equal(t, servertest.FileContent, string(servertest.Download(t, url).Body))
	}
}

func TestVoiceNoteKeepsItsDetails(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	fields := JSON{"kind": "voice", "durationSec": 12, "waveform": []int{0, 50, 100}, "caption": " Bells 🔔 ", "takenAt": "2025-06-03"}
	memory := ben.GetMemory(servertest.Decode[api.Memory](ana.PostMemory(ana.UploadFile("voice"), fields)).ID)
	assert.Equal(t, "audio/mp4", memory.ContentType)
	assert.EqualValues(t, 12, memory.DurationSec.MustGet())
	assert.Equal(t, []int32{0, 50, 100}, memory.Waveform.MustGet())
	assert.Equal(t, "Bells 🔔", memory.Caption.MustGet())
	assert.Equal(t, "2025-06-03", memory.TakenAt.MustGet().String())
}

func TestMemoryNeedsOpenCountry(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	ana.PostMemory(ana.UploadFile("photo"), nil).RequireError(409, api.ErrorCodeCountryNotOpen)
}

func TestRepeatedMemoryPostCreatesOneMemory(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	id, key := uuid.New(), ana.UploadFile("photo")
	assert.Equal(t, map[int]int{201: 4}, countStatuses(repeatConcurrently(4, func() Response { return ana.PostMemory(key, JSON{"id": id}) })))
	assert.Len(t, ana.ListMemories("").Memories, 1)
}

func TestRetryWithNewUploadReturnsFirstMemory(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	first := ana.CreatePhoto(nil)
	assert.Equal(t, first.MediaKey, ana.CreatePhoto(JSON{"id": first.ID}).MediaKey)
}

func TestMemorysTripMustBeInSameCountry(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	servertest.OpenCountry(ana, ben, "FR")
	ana.PostMemory(ana.UploadFile("photo"), JSON{"tripId": ana.CreateTrip(JSON{"iso2": "FR"}).ID}).RequireError(409, api.ErrorCodeTripMissing)
}

func TestFuturePostingDateBecomesToday(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	assert.Equal(t, "2027-03-10", ana.CreatePhoto(JSON{"postedOn": "2030-01-01"}).TimelineDate.String())
}

func TestTimelineIsOrderedByTripDateThenPostingTime(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	first := ana.CreatePhoto(nil)
	server.Clock.Advance(time.Second)
	second := ana.CreatePhoto(nil)
	server.Clock.Advance(time.Second)
	fromPastTrip := ana.CreatePhoto(JSON{"tripId": ana.CreateTrip(nil).ID})
	assert.Equal(t, []uuid.UUID{second.ID, first.ID, fromPastTrip.ID}, listMemoryIDs(ana.ListMemories("").Memories))
}

func TestPagesListEachMemoryOnceWhileNewOnesArrive(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	var posted []api.Memory
	for range 62 {
		posted = append(posted, servertest.Decode[api.Memory](ana.PostMemory(ana.UploadFile("photo"), nil)))
	}
	firstPage := ana.ListMemories("")
	server.Clock.Advance(time.Second)
	ana.CreatePhoto(nil)
	lastPage := ana.ListMemories("cursor=" + firstPage.NextCursor.MustGet())
	assert.Len(t, firstPage.Memories, 60)
	assert.True(t, lastPage.NextCursor.IsNull())
	assert.ElementsMatch(t, listMemoryIDs(posted), listMemoryIDs(slices.Concat(firstPage.Memories, lastPage.Memories)))
}

func TestMemoriesAreFilteredByCountry(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	servertest.OpenCountry(ana, ben, "FR")
	ana.CreatePhoto(nil)
	france := ana.CreatePhoto(JSON{"iso2": "FR"})
	assert.Equal(t, []uuid.UUID{france.ID}, listMemoryIDs(ben.ListMemories("iso2=FR").Memories))
}

func TestAuthorEditsCaptionAndTrip(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	id, trip := ana.CreatePhoto(JSON{"caption": "Before"}).ID, ana.CreateTrip(JSON{"title": "Rome"})
	ana.Send("PATCH", "/memories/"+id.String(), JSON{"caption": nil, "tripId": trip.ID}).RequireSuccess()
	memory := ben.GetMemory(id)
	assert.True(t, memory.Caption.IsNull())
	assert.Equal(t, "Rome", memory.TripTitle.MustGet())
	assert.Equal(t, trip.StartDate, memory.TimelineDate)
}

func TestPartnerCanNeitherEditNorDeleteMemory(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	path := "/memories/" + ana.CreatePhoto(nil).ID.String()
	ben.Send("PATCH", path, JSON{"caption": "Mine"}).RequireError(403, api.ErrorCodeForbidden)
	ben.Send("DELETE", path, nil).RequireError(403, api.ErrorCodeForbidden)
}

func TestDeletingMemoryDeletesItsCommentsAndNotifications(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	id := ana.CreatePhoto(nil).ID
	ben.CreateComment(id, "Hello")
	ana.Send("DELETE", "/memories/"+id.String(), nil).RequireSuccess()
	assert.Empty(t, server.ListTablesContaining(id.String()))
}

func TestAlbumListsOpenCountriesWithCountsAndLatestThumbnail(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	ana.CreateTrip(nil)
	ana.CreatePhoto(nil)
	server.Clock.Advance(time.Second)
	cover := ben.CreatePhoto(nil)
	server.Clock.Advance(time.Second)
	ana.PostMemory(ana.UploadFile("voice"), JSON{"kind": "voice"}).RequireSuccess()
	servertest.OpenCountry(ana, ben, "JP")
	ana.FinishScratch("FR")

	countries := servertest.Decode[api.ListAlbumCountries200JSONResponse](ana.Send("GET", "/album/countries", nil)).Countries
	require.Len(t, countries, 2)
	japan, italy := countries[0], countries[1]
	assert.Equal(t, "JP", japan.Iso2)
	assert.True(t, japan.CoverURL.IsNull())
	assert.Equal(t, 3, italy.MemoryCount)
	assert.Equal(t, 1, italy.TripCount)
	assert.Equal(t, cover.ThumbnailKey, italy.CoverKey)
}
