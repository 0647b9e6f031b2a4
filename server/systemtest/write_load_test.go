package systemtest

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

const (
	minAcknowledgedCount = 5
	// progressStep keeps a scratch below the finish threshold for any number of writes that a test makes.
	progressStep = 1e-6
)

// writer creates one kind of record, each with its own id, until a request fails.
type writer struct {
	name string
	// send makes write number index, counted from 0. Repeating it must change nothing.
	send func(client *servertest.Client, index int) (servertest.Response, error)
	// countStored returns how many of the writes, from index 0 on, the API shows exactly once.
	countStored func(client *servertest.Client) int

	acknowledgedCount atomic.Int64
	lastResponse      servertest.Response
}

// writeLoad is one partner's concurrent scratches, trips, memories and comments.
type writeLoad struct {
	t       *testing.T
	writers []*writer
	running sync.WaitGroup
}

// startWriteLoad returns once every writer has had writes acknowledged. They continue until they fail.
func startWriteLoad(t *testing.T, client *servertest.Client) *writeLoad {
	load := &writeLoad{t: t, writers: []*writer{
		newScratchWriter(t), newTripWriter(t), newMemoryWriter(t), newCommentWriter(t, client.CreatePhoto(nil).ID),
	}}
	for _, writer := range load.writers {
		load.running.Go(func() {
			for {
				response, err := writer.send(client, int(writer.acknowledgedCount.Load()))
				if writer.lastResponse = response; err != nil {
					return
				}
				writer.acknowledgedCount.Add(1)
			}
		})
	}
	for _, writer := range load.writers {
		servertest.WaitUntil(t, func() bool { return writer.acknowledgedCount.Load() >= minAcknowledgedCount })
	}
	return load
}

// checkRecovery checks that every acknowledged write is stored, and that retrying the failed write
// stores it once, whether or not it had been committed.
func (l *writeLoad) checkRecovery(client *servertest.Client) {
	for _, writer := range l.writers {
		acknowledgedCount := int(writer.acknowledgedCount.Load())
		assert.GreaterOrEqual(l.t, writer.countStored(client), acknowledgedCount, "acknowledged %s writes", writer.name)
		_, err := writer.send(client, acknowledgedCount)
		require.NoError(l.t, err, "retry of %s write", writer.name)
		assert.Equal(l.t, acknowledgedCount+1, writer.countStored(client), "%s writes after the retry", writer.name)
	}
}

// trySend returns a failure that Client.Send would report to the test.
func trySend(t *testing.T, client *servertest.Client, method, path string, body servertest.JSON) (servertest.Response, error) {
	content, err := json.Marshal(body)
	assert.NoError(t, err)
	headers := map[string]string{"Content-Type": "application/json", "Authorization": "Bearer " + client.Token}
	response, err := servertest.SendRequest(t, method, client.Server.URL+path, headers, content)
	if err == nil && !response.IsSuccess() {
		err = fmt.Errorf("status %d: %s", response.Status, response.Body)
	}
	return response, err
}

func deriveID(index int) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Append(nil, index))
}

func countConsecutiveIDs[Record any](records []Record, getID func(Record) uuid.UUID) int {
	countsByID := map[uuid.UUID]int{}
	for _, record := range records {
		countsByID[getID(record)]++
	}
	index := 0
	for countsByID[deriveID(index)] == 1 {
		index++
	}
	return index
}

func newScratchWriter(t *testing.T) *writer {
	return &writer{
		name: "scratch",
		send: func(client *servertest.Client, index int) (servertest.Response, error) {
			return trySend(t, client, http.MethodPut, "/scratch/FR", servertest.JSON{"coupleId": client.CoupleID, "progress": float64(index+1) * progressStep})
		},
		countStored: func(client *servertest.Client) int {
			return int(math.Round(client.GetStates()["FR"].MyProgress / progressStep))
		},
	}
}

func newTripWriter(t *testing.T) *writer {
	return &writer{
		name: "trip",
		send: func(client *servertest.Client, index int) (servertest.Response, error) {
			return trySend(t, client, http.MethodPost, "/trips", servertest.JSON{"id": deriveID(index), "coupleId": client.CoupleID, "iso2": "IT", "startDate": "2025-06-01"})
		},
		countStored: func(client *servertest.Client) int {
			return countConsecutiveIDs(client.ListTrips(""), func(trip api.Trip) uuid.UUID { return trip.ID })
		},
	}
}

func newCommentWriter(t *testing.T, memoryID uuid.UUID) *writer {
	return &writer{
		name: "comment",
		send: func(client *servertest.Client, index int) (servertest.Response, error) {
			return trySend(t, client, http.MethodPost, "/comments", servertest.JSON{"id": deriveID(index), "memoryId": memoryID, "text": "Hello"})
		},
		countStored: func(client *servertest.Client) int {
			return countConsecutiveIDs(client.ListComments(memoryID), func(comment api.Comment) uuid.UUID { return comment.ID })
		},
	}
}

func newMemoryWriter(t *testing.T) *writer {
	return &writer{
		name: "memory",
		send: func(client *servertest.Client, index int) (servertest.Response, error) {
			response, err := trySend(t, client, http.MethodPost, "/media/upload-url", servertest.JSON{"kind": "photo", "contentType": "image/jpeg", "sizeBytes": len(servertest.FileContent)})
			if err != nil {
				return response, err
			}
			upload := servertest.Decode[api.CreateUploadURL200JSONResponse](response)
			if response, err := putFile(t, upload); err != nil {
				return response, err
			}
			return trySend(t, client, http.MethodPost, "/memories", servertest.JSON{"id": deriveID(index), "coupleId": client.CoupleID, "iso2": "IT", "kind": "photo", "mediaKey": upload.MediaKey})
		},
		countStored: func(client *servertest.Client) int {
			return countConsecutiveIDs(listAllMemories(client), func(memory api.Memory) uuid.UUID { return memory.ID })
		},
	}
}

func putFile(t *testing.T, upload api.CreateUploadURL200JSONResponse) (servertest.Response, error) {
	return servertest.SendRequest(t, http.MethodPut, upload.URL, upload.Headers, []byte(servertest.FileContent))
}

func listAllMemories(client *servertest.Client) []api.Memory {
	page := client.ListMemories("")
	memories := page.Memories
	for !page.NextCursor.IsNull() {
		page = client.ListMemories("cursor=" + page.NextCursor.MustGet())
		memories = append(memories, page.Memories...)
	}
	return memories
}
