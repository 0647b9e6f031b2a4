package api_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/servertest"
)

type scratchWrite struct {
	MemberIndex int
	Iso2        string
	Progress    float64
}

var (
	propertyCountries     = []string{"IT", "FR"}
	scratchWriteGenerator = rapid.Custom(func(t *rapid.T) scratchWrite {
		return scratchWrite{
			MemberIndex: rapid.IntRange(0, 1).Draw(t, "memberIndex"),
			Iso2:        rapid.SampledFrom(propertyCountries).Draw(t, "iso2"),
			Progress:    rapid.OneOf(rapid.SampledFrom([]float64{0.7, 1, 0.6999}), rapid.Float64Range(0, 1)).Draw(t, "progress"),
		}
	})
)

// A failure prints the seed, which -rapid.seed replays.
func TestAnyOrderRepetitionAndInterleavingOfScratchesEndsInSameState(t *testing.T) {
	server := startServer(t, func(config *app.Config) { config.Store.PasscodeSendsPerIP = math.MaxInt32 })
	rapid.Check(t, func(t *rapid.T) {
		writes := rapid.SliceOfN(scratchWriteGenerator, 4, 10).Draw(t, "writes")
		repetitions := rapid.SliceOfN(rapid.SampledFrom(writes), 0, 4).Draw(t, "repetitions")
		schedule := rapid.Permutation(slices.Concat(writes, repetitions)).Draw(t, "schedule")
		concurrency := rapid.IntRange(1, 5).Draw(t, "concurrency")

		memberA, memberB := server.CreateActiveCouple()
		members := []*servertest.Client{memberA, memberB}
		for batch := range slices.Chunk(schedule, concurrency) {
			var requests []func() Response
			for _, write := range batch {
				requests = append(requests, func() Response { return members[write.MemberIndex].PutScratch(write.Iso2, write.Progress) })
			}
			require.Equal(t, map[int]int{200: len(batch)}, countStatuses(servertest.RunConcurrently(requests...)))
		}
		for memberIndex, member := range members {
			requireStateFollowsFromWrites(t, member, memberIndex, writes)
		}
	})
}

func requireStateFollowsFromWrites(t *rapid.T, member *servertest.Client, memberIndex int, writes []scratchWrite) {
	states := member.GetStates()
	var expectedNotifications []string
	for _, iso2 := range propertyCountries {
		myProgress, partnerProgress := getHighestProgress(writes, memberIndex, iso2), getHighestProgress(writes, 1-memberIndex, iso2)
		isOpen := myProgress >= 0.7 && partnerProgress >= 0.7
		require.Equal(t, myProgress, states[iso2].MyProgress)
		require.Equal(t, partnerProgress, states[iso2].PartnerProgress)
		require.Equal(t, isOpen, states[iso2].State == api.CountryStateStateOpen)
		if isOpen {
			expectedNotifications = append(expectedNotifications, "opened "+iso2)
		} else if partnerProgress >= 0.7 {
			expectedNotifications = append(expectedNotifications, "yourTurn "+iso2)
		}
	}
	require.ElementsMatch(t, expectedNotifications, member.SummarizeNotifications())
}

func getHighestProgress(writes []scratchWrite, memberIndex int, iso2 string) float64 {
	var highest float64
	for _, write := range writes {
		if write.MemberIndex == memberIndex && write.Iso2 == iso2 {
			highest = max(highest, write.Progress)
		}
	}
	return highest
}
