package api_test

import (
	"encoding/json"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/media"
	"twofoil/server/internal/servertest"
)

type uploadLimit struct {
	MaxSizeBytes   int64    `json:"maxSizeBytes"`
	MaxDurationSec int      `json:"maxDurationSec"`
	ContentTypes   []string `json:"contentTypes"`
}

func loadDocumentedLimits(t *testing.T) map[string]uploadLimit {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	data, err := json.Marshal(spec.Components.Schemas["UploadKind"].Value.Extensions["x-limits"])
	require.NoError(t, err)
	var limits map[string]uploadLimit
	require.NoError(t, json.Unmarshal(data, &limits))
	require.Len(t, limits, 5)
	return limits
}

func TestUploadSizesAreLimitedAsDocumented(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	for kind, limit := range loadDocumentedLimits(t) {
		ana.RequestUploadURL(kind, JSON{"sizeBytes": limit.MaxSizeBytes}).RequireSuccess()
		ana.RequestUploadURL(kind, JSON{"sizeBytes": limit.MaxSizeBytes + 1}).RequireError(413, api.ErrorCodeFileTooLarge)
	}
}

func TestUploadTypesAreLimitedAsDocumented(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	for kind, limit := range loadDocumentedLimits(t) {
		for _, contentType := range limit.ContentTypes {
			ana.RequestUploadURL(kind, JSON{"contentType": contentType}).RequireSuccess()
		}
		ana.RequestUploadURL(kind, JSON{"contentType": "text/html"}).RequireError(400, api.ErrorCodeInvalidRequest)
	}
}

func TestDurationsAreLimitedAsDocumented(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	limits := loadDocumentedLimits(t)
	for _, kind := range []string{"video", "voice"} {
		key, maxDurationSec := ana.UploadFile(kind), limits[kind].MaxDurationSec
		ana.PostMemory(key, JSON{"kind": kind, "durationSec": maxDurationSec + 1}).RequireError(413, api.ErrorCodeFileTooLarge)
		ana.PostMemory(key, JSON{"kind": kind, "durationSec": maxDurationSec}).RequireSuccess()
	}
}

func TestContentTypeParametersAreDropped(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	upload := servertest.Decode[api.CreateUploadURL200JSONResponse](ana.RequestUploadURL("voice", JSON{"contentType": "Audio/WebM;codecs=opus"}))
	assert.Equal(t, "audio/webm", upload.Headers["Content-Type"])
}

func TestUploadURLSignsLengthTypeAndConditionFor15Minutes(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	signedURL, err := url.Parse(servertest.Decode[api.CreateUploadURL200JSONResponse](ana.RequestUploadURL("photo", nil)).URL)
	require.NoError(t, err)
	assert.Equal(t, "content-length;content-type;host;if-none-match", signedURL.Query().Get("X-Amz-SignedHeaders"))
	assert.Equal(t, "900", signedURL.Query().Get("X-Amz-Expires"))
}

func TestConcurrentUploadsCannotExceedQuota(t *testing.T) {
	ana, _ := startServer(t, func(config *app.Config) { config.Store.CoupleQuotaBytes = 300 }).CreateActiveCouple()
	request := func() Response { return ana.RequestUploadURL("photo", JSON{"sizeBytes": 100}) }
	assert.Equal(t, map[int]int{200: 3, 413: 3}, countStatuses(repeatConcurrently(6, request)))
	request().RequireError(413, api.ErrorCodeQuotaExceeded)
}

func TestMemoryNeedsStoredObject(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	key := servertest.Decode[api.CreateUploadURL200JSONResponse](ana.RequestUploadURL("photo", nil)).MediaKey
	ana.PostMemory(key, nil).RequireError(409, api.ErrorCodeUploadMissing)
}

func TestMemoryNeedsObjectOfDeclaredSize(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	upload := servertest.Decode[api.CreateUploadURL200JSONResponse](ana.RequestUploadURL("photo", JSON{"sizeBytes": 1}))
	_, err := servertest.SendRequest(t, "PUT", upload.URL, upload.Headers, []byte("more than one byte"))
	require.NoError(t, err)
	ana.PostMemory(upload.MediaKey, nil).RequireError(409, api.ErrorCodeUploadMissing)
}

func TestMediaKeyIsConsumedOnce(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	key := ana.UploadFile("photo")
	assert.Equal(t, map[int]int{201: 1, 409: 3}, countStatuses(repeatConcurrently(4, func() Response { return ana.PostMemory(key, nil) })))
}

func TestMediaKeyMustBeOwnUploadOfSameKind(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	for _, key := range []uuid.UUID{ben.UploadFile("photo"), ana.UploadFile("video"), ana.UploadFile("avatar"), uuid.New()} {
		ana.PostMemory(key, nil).RequireError(409, api.ErrorCodeUploadMissing)
	}
}

func TestRefusedPostLeavesMediaKeyUsable(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	key := ana.UploadFile("photo")
	assert.Contains(t, ana.PostMemory(key, JSON{"thumbnailKey": uuid.New()}).RequireError(409, api.ErrorCodeUploadMissing), "thumbnailKey")
	ana.PostMemory(key, nil).RequireSuccess()
}

func TestUnpostedUploadCannotBeDownloaded(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ben.Send("GET", "/media/"+ana.UploadFile("photo").String(), nil).RequireError(404, api.ErrorCodeNotFound)
}

func TestUnpostedUploadExpiresAfter24Hours(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	postedKey, abandonedKey := ana.UploadFile("photo"), ana.UploadFile("photo")
	server.Clock.Advance(day - time.Second)
	runCleanupJobs(server)
	ana.PostMemory(postedKey, nil).RequireSuccess()
	server.Clock.Advance(time.Second)
	ana.PostMemory(abandonedKey, nil).RequireError(409, api.ErrorCodeUploadMissing)
	runCleanupJobs(server)
	assert.Equal(t, 1, server.CountObjects())
}

func TestDeletedMemorysObjectsGoOnceTheirUploadURLsHaveExpired(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	ana.Send("DELETE", "/memories/"+ana.CreatePhoto(nil).ID.String(), nil).RequireSuccess()
	server.Clock.Advance(media.UploadURLLifetime)
	runCleanupJobs(server)
	assert.Equal(t, 2, server.CountObjects())
	server.Clock.Advance(time.Hour)
	runCleanupJobs(server)
	assert.Zero(t, server.CountObjects())
}
