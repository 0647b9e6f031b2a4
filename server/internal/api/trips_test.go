package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

func TestTripsAreListedByCountryLatestFirst(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	servertest.OpenCountry(ana, ben, "FR")
	earlier := ana.CreateTrip(JSON{"startDate": "2024-02-29", "endDate": "2024-03-02", "title": "Rome 🍝", "note": "'); DROP TABLE trips; --"})
	later := ben.CreateTrip(JSON{"startDate": "2025-01-01"})
	france := ana.CreateTrip(JSON{"iso2": "FR", "startDate": "2024-06-01"})
	assert.Equal(t, []api.Trip{later, earlier}, ben.ListTrips("iso2=IT"))
	assert.Equal(t, []api.Trip{later, france, earlier}, ben.ListTrips(""))
}

func TestTripNeedsOpenCountry(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	ana.PostTrip(nil).RequireError(409, api.ErrorCodeCountryNotOpen)
}

func TestRepeatedTripPostCreatesOneTrip(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	id := uuid.New()
	assert.Equal(t, map[int]int{201: 4}, countStatuses(repeatConcurrently(4, func() Response { return ana.PostTrip(JSON{"id": id}) })))
	assert.Len(t, ana.ListTrips(""), 1)
}

func TestTripCannotEndBeforeItStarts(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	ana.PostTrip(JSON{"startDate": "2025-06-02", "endDate": "2025-06-01"}).RequireError(400, api.ErrorCodeInvalidRequest)
	trip := ana.CreateTrip(JSON{"startDate": "2025-06-01", "endDate": "2025-06-01"})
	ana.Send("PATCH", "/trips/"+trip.ID.String(), JSON{"startDate": "2025-06-02"}).RequireError(400, api.ErrorCodeInvalidRequest)
}

func TestPartnersTripUpdateClearsNullFieldsAndKeepsAbsentOnes(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	expected := ana.CreateTrip(JSON{"title": "Rome", "note": "Hot", "endDate": "2025-06-09"})
	ben.Send("PATCH", "/trips/"+expected.ID.String(), JSON{"endDate": nil, "note": "  "}).RequireSuccess()
	expected.EndDate.SetNull()
	expected.Note.SetNull()
	assert.Equal(t, []api.Trip{expected}, ana.ListTrips(""))
}

func TestMovingTripMovesItsMemoriesOnTimeline(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	trip := ana.CreateTrip(nil)
	memory := ana.CreatePhoto(JSON{"tripId": trip.ID})
	ana.Send("PATCH", "/trips/"+trip.ID.String(), JSON{"startDate": "2023-08-15"}).RequireSuccess()
	assert.Equal(t, "2023-08-15", ana.GetMemory(memory.ID).TimelineDate.String())
}

func TestDeletingTripKeepsItsMemoriesAtTheirPostingDate(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	trip := ana.CreateTrip(nil)
	memoryID := ana.CreatePhoto(JSON{"tripId": trip.ID, "postedOn": "2027-03-09"}).ID
	ben.Send("DELETE", "/trips/"+trip.ID.String(), nil).RequireSuccess()
	assert.Empty(t, ana.ListTrips(""))
	memory := ana.GetMemory(memoryID)
	assert.True(t, memory.TripID.IsNull())
	assert.Equal(t, "2027-03-09", memory.TimelineDate.String())
}
