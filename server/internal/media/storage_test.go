package media_test

import (
	"io"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/media"
	"twofoil/server/internal/servertest"
)

const content = "file content"

// openRealStorage skips the test without real storage, because the fake storage checks no signatures.
func openRealStorage(t *testing.T) *media.Storage {
	config := media.Config{
		Endpoint:       os.Getenv("TEST_S3_ENDPOINT"),
		PublicEndpoint: os.Getenv("TEST_S3_ENDPOINT"),
		AccessKey:      os.Getenv("TEST_S3_ACCESS_KEY"),
		SecretKey:      os.Getenv("TEST_S3_SECRET_KEY"),
		Region:         "us-east-1",
		Bucket:         "twofoil-test",
	}
	if config.Endpoint == "" || config.AccessKey == "" || config.SecretKey == "" {
		t.Skip("set TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY and TEST_S3_SECRET_KEY to test against real object storage")
	}
	client := media.NewClient(config, config.Endpoint)
	if _, err := client.HeadBucket(t.Context(), &s3.HeadBucketInput{Bucket: &config.Bucket}); err != nil {
		_, err = client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &config.Bucket})
		require.NoError(t, err)
	}
	return media.NewStorage(config)
}

func signUpload(t *testing.T, storage *media.Storage, lifetime time.Duration) (uuid.UUID, media.SignedUpload) {
	key := uuid.New()
	upload, err := storage.SignUpload(t.Context(), key, "image/jpeg", int64(len(content)), lifetime)
	require.NoError(t, err)
	return key, upload
}

func putObject(t *testing.T, upload media.SignedUpload, body string) int {
	response, err := servertest.SendRequest(t, "PUT", upload.URL, upload.Headers, []byte(body))
	require.NoError(t, err)
	return response.Status
}

func storeObject(t *testing.T, storage *media.Storage) uuid.UUID {
	key, upload := signUpload(t, storage, time.Minute)
	require.Equal(t, 200, putObject(t, upload, content))
	return key
}

func signDownload(t *testing.T, storage *media.Storage, key uuid.UUID, lifetime time.Duration) string {
	url, err := storage.SignDownload(t.Context(), key, lifetime)
	require.NoError(t, err)
	return url
}

func hasObject(t *testing.T, storage *media.Storage, key uuid.UUID) bool {
	isStored, err := storage.HasObject(t.Context(), key, int64(len(content)))
	require.NoError(t, err)
	return isStored
}

func TestSignedURLsStoreAndServeObject(t *testing.T) {
	storage := openRealStorage(t)
	response := servertest.Download(t, signDownload(t, storage, storeObject(t, storage), time.Minute))
	assert.Equal(t, content, string(response.Body))
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestOpenObjectStreamsContent(t *testing.T) {
	storage := openRealStorage(t)
	object, err := storage.OpenObject(t.Context(), storeObject(t, storage))
	require.NoError(t, err)
	defer object.Close()
	actual, err := io.ReadAll(object)
	require.NoError(t, err)
	assert.Equal(t, content, string(actual))
}

func TestDeleteObjectsIgnoresMissingKeys(t *testing.T) {
	storage := openRealStorage(t)
	key := storeObject(t, storage)
	require.True(t, hasObject(t, storage, key))
	require.NoError(t, storage.DeleteObjects(t.Context(), []uuid.UUID{key, uuid.New()}))
	assert.False(t, hasObject(t, storage, key))
}

func TestExpiredURLsAreRefused(t *testing.T) {
	storage := openRealStorage(t)
	_, upload := signUpload(t, storage, time.Second)
	downloadURL := signDownload(t, storage, storeObject(t, storage), time.Second)
	time.Sleep(2 * time.Second)
	assert.Equal(t, 403, putObject(t, upload, content))
	assert.Equal(t, 403, servertest.Download(t, downloadURL).Status)
}

func TestUploadOfAnotherSizeIsRefused(t *testing.T) {
	_, upload := signUpload(t, openRealStorage(t), time.Minute)
	assert.Equal(t, 403, putObject(t, upload, content+" and more"))
}

func TestUploadOfAnotherTypeIsRefused(t *testing.T) {
	_, upload := signUpload(t, openRealStorage(t), time.Minute)
	upload.Headers["Content-Type"] = "text/html"
	assert.Equal(t, 403, putObject(t, upload, content))
}

func TestUploadWithoutItsConditionIsRefused(t *testing.T) {
	_, upload := signUpload(t, openRealStorage(t), time.Minute)
	delete(upload.Headers, "If-None-Match")
	assert.Equal(t, 403, putObject(t, upload, content))
}

func TestReplayedUploadDoesNotOverwrite(t *testing.T) {
	storage := openRealStorage(t)
	key, upload := signUpload(t, storage, time.Minute)
	require.Equal(t, 200, putObject(t, upload, content))
	assert.Equal(t, 412, putObject(t, upload, strings.ToUpper(content)))
	assert.Equal(t, content, string(servertest.Download(t, signDownload(t, storage, key, time.Minute)).Body))
}

func TestDownloadURLWithAnotherKeyIsRefused(t *testing.T) {
	storage := openRealStorage(t)
	signedKey, otherKey := storeObject(t, storage), storeObject(t, storage)
	alteredURL := strings.Replace(signDownload(t, storage, signedKey, time.Minute), signedKey.String(), otherKey.String(), 1)
	assert.Equal(t, 403, servertest.Download(t, alteredURL).Status)
}

func TestUnsignedRequestsAreRefused(t *testing.T) {
	storage := openRealStorage(t)
	objectURL, _, _ := strings.Cut(signDownload(t, storage, storeObject(t, storage), time.Minute), "?")
	assert.Equal(t, 403, servertest.Download(t, objectURL).Status)
	assert.Equal(t, 403, putObject(t, media.SignedUpload{URL: objectURL}, content))
}
