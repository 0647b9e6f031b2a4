package api_test

import (
	"slices"
	"testing"
	"time"

	"twofoil/server/internal/jobs"
	"twofoil/server/internal/servertest"
)

const (
	day = 24 * time.Hour
	// raceRoundCount is how often a test repeats a race, since one round may not interleave.
	raceRoundCount = 12
	email          = "ana@example.com"
)

var raceCountries = [raceRoundCount]string{"IT", "FR", "ES", "PT", "DE", "JP", "BR", "US", "MX", "EG", "IN", "AU"}

type (
	JSON     = servertest.JSON
	Response = servertest.Response
)

// startServer also makes the test parallel, which its own database allows.
func startServer(t *testing.T, options ...servertest.Option) *servertest.Server {
	t.Helper()
	t.Parallel()
	return servertest.New(t, options...)
}

func runCleanupJobs(server *servertest.Server) {
	server.RunJobs(jobs.DeleteExpiredRecords, jobs.PurgeDissolvedCouples, jobs.DeleteObjects)
}

func repeatConcurrently(count int, request func() Response) []Response {
	return servertest.RunConcurrently(slices.Repeat([]func() Response{request}, count)...)
}

func countStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
