package systemtest

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/jobs"
	"twofoil/server/internal/media"
	"twofoil/server/internal/servertest"
	"twofoil/server/internal/store"
)

// startServerWithStorageProxy puts a proxy before the storage that breaks connections while isDown is set.
func startServerWithStorageProxy(t *testing.T) (server *servertest.Server, isDown *atomic.Bool) {
	t.Parallel()
	isDown = &atomic.Bool{}
	return servertest.New(t, func(config *app.Config) {
		storageURL, err := url.Parse(config.Storage.Endpoint)
		require.NoError(t, err)
		reverseProxy := httputil.NewSingleHostReverseProxy(storageURL)
		proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if isDown.Load() {
				panic(http.ErrAbortHandler)
			}
			reverseProxy.ServeHTTP(writer, request)
		}))
		t.Cleanup(proxy.Close)
		config.Storage.Endpoint, config.Storage.PublicEndpoint = proxy.URL, proxy.URL
	}), isDown
}

func downloadMedia(t *testing.T, client *servertest.Client, key uuid.UUID) string {
	signed := servertest.Decode[api.GetMediaURL200JSONResponse](client.Send("GET", "/media/"+key.String(), nil))
	return string(servertest.Download(t, signed.URL).RequireSuccess().Body)
}

func TestPostDuringStorageOutageIsRefusedAndSucceedsLaterWithSameUpload(t *testing.T) {
	server, isDown := startServerWithStorageProxy(t)
	ana, ben := server.CreateCoupleWithItaly()
	mediaKey := ana.UploadFile("photo")

	isDown.Store(true)
	ana.PostMemory(mediaKey, nil).RequireError(503, api.ErrorCodeUnavailable)
	assert.Empty(t, ben.ListMemories("").Memories)

	isDown.Store(false)
	ana.PostMemory(mediaKey, nil).RequireSuccess()
	assert.Equal(t, servertest.FileContent, downloadMedia(t, ben, mediaKey))
}

func TestUploadThatFailedDuringStorageOutageCannotBePosted(t *testing.T) {
	server, isDown := startServerWithStorageProxy(t)
	ana, _ := server.CreateCoupleWithItaly()

	isDown.Store(true)
	upload := servertest.Decode[api.CreateUploadURL200JSONResponse](ana.RequestUploadURL("photo", nil))
	_, err := putFile(t, upload)
	require.Error(t, err)

	isDown.Store(false)
	ana.PostMemory(upload.MediaKey, nil).RequireError(409, api.ErrorCodeUploadMissing)
}

func TestPurgeDuringStorageOutageDeletesItsObjectsLaterAndNoOthers(t *testing.T) {
	server, isDown := startServerWithStorageProxy(t)
	purged, _ := server.CreateCoupleWithItaly()
	purged.CreatePhoto(nil)
	purged.DissolveCouple().RequireSuccess()
	retained, _ := server.CreateCoupleWithItaly()
	retainedKey := retained.UploadFile("photo")
	retained.PostMemory(retainedKey, nil).RequireSuccess()
	server.Clock.Advance(store.RetentionPeriod)

	isDown.Store(true)
	server.RunJobs(jobs.PurgeDissolvedCouples)
	require.ErrorIs(t, server.Jobs[jobs.DeleteObjects].Run(t.Context()), media.ErrUnavailable)
	assert.Equal(t, 2, server.CountRows("object_deletions"))

	isDown.Store(false)
	server.RunJobs(jobs.DeleteObjects)
	assert.Equal(t, 1, server.CountObjects())
	assert.Equal(t, servertest.FileContent, downloadMedia(t, retained, retainedKey))
}
