package systemtest

import (
	"maps"
	"net/url"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/media"
	"twofoil/server/internal/servertest"
)

const secretKey = "not-a-secret-for-the-system-tests"

// buildRealEnvironment skips the test without real storage and SMTP. Its database has no schema yet.
func buildRealEnvironment(t *testing.T) map[string]string {
	for _, name := range []string{"TEST_S3_ENDPOINT", "TEST_S3_ACCESS_KEY", "TEST_S3_SECRET_KEY", "TEST_SMTP_ADDRESS", "TEST_MAILPIT_URL"} {
		if os.Getenv(name) == "" {
			t.Skipf("set %s, as .ci/services.sh does, to test against SeaweedFS and Mailpit", name)
		}
	}
	storage := media.Config{
		Endpoint:  os.Getenv("TEST_S3_ENDPOINT"),
		AccessKey: os.Getenv("TEST_S3_ACCESS_KEY"),
		SecretKey: os.Getenv("TEST_S3_SECRET_KEY"),
		Region:    "us-east-1",
		Bucket:    "twofoil-smoke-test",
	}
	client := media.NewClient(storage, storage.Endpoint)
	if _, err := client.HeadBucket(t.Context(), &s3.HeadBucketInput{Bucket: &storage.Bucket}); err != nil {
		_, err = client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &storage.Bucket})
		require.NoError(t, err)
	}
	environment := buildEnvironment(t, app.Config{SecretKey: secretKey, DatabaseURL: startPostgres(t).url, RedisURL: startRedis(t).url, Storage: storage})
	environment["SMTP_ADDRESS"] = os.Getenv("TEST_SMTP_ADDRESS")
	return environment
}

func signInThroughMailpit(t *testing.T, server *servertest.Server) *servertest.Client {
	client, email := server.NewClient(), uuid.NewString()+"@example.com"
	client.Send("POST", "/auth/code", servertest.JSON{"email": email}).RequireSuccess()
	mailbox := servertest.Decode[struct{ Messages []struct{ Subject string } }](
		servertest.Download(t, os.Getenv("TEST_MAILPIT_URL")+"/api/v1/search?query="+url.QueryEscape("to:"+email)))
	require.Len(t, mailbox.Messages, 1)
	passcode, _, _ := strings.Cut(mailbox.Messages[0].Subject, " ")
	client.Token = servertest.Decode[api.Session](server.VerifyPasscode(email, passcode)).Token
	return client
}

func TestCoupleSignsInPairsOpensCountryAndPostsOnProductionBinary(t *testing.T) {
	t.Parallel()
	binary := startBinary(t, buildRealEnvironment(t))
	ana, ben := signInThroughMailpit(t, binary.server), signInThroughMailpit(t, binary.server)
	servertest.PairUsers(ana, ben)
	socket := ben.DialSocket()
	socket.ReadEvent(api.ServerEventTypeReady)

	ana.FinishScratch("IT")
	assert.Equal(t, api.NotificationTypeYourTurn, socket.ReadEvent(api.ServerEventTypeNotification).Notification.Type)
	assert.Equal(t, api.CountryStateStateOpen, ben.FinishScratch("IT").State)

	memory := ben.GetMemory(ana.CreatePhoto(nil).ID)
	assert.Equal(t, servertest.FileContent, downloadMedia(t, ben, memory.MediaKey))
	assert.Equal(t, servertest.FileContent, string(servertest.Download(t, memory.ThumbnailURL.MustGet()).Body))

	assert.Contains(t, string(servertest.Download(t, binary.metricsURL).Body), "twofoil_sockets 1")
	assert.Equal(t, 0, binary.stopWithSignal(syscall.SIGTERM))
	assert.NotContains(t, binary.output.String(), `"level":"ERROR"`)
}

func TestProductionBinaryImportsNoFake(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", productionPackage).Output()
	require.NoError(t, err)
	require.Contains(t, string(output), "twofoil/server/internal/api")
	for _, fakePackage := range []string{"twofoil/server/dev", "twofoil/server/internal/servertest", "gofakes3", "gin-contrib/cors"} {
		assert.NotContains(t, string(output), fakePackage)
	}
}

func TestProductionBinaryRefusesToStartWithoutEachSecret(t *testing.T) {
	t.Parallel()
	socketDirectory := createSocketDirectory(t)
	completeEnvironment := buildEnvironment(t, app.Config{
		SecretKey:   secretKey,
		DatabaseURL: "postgres:///absent?host=" + socketDirectory,
		RedisURL:    "unix://" + socketDirectory + "/absent.sock",
		Storage:     media.Config{Endpoint: "http://storage.invalid", Bucket: "twofoil", AccessKey: "test", SecretKey: "test"},
	})
	for _, name := range []string{"SECRET_KEY", "DATABASE_URL", "REDIS_URL", "S3_ACCESS_KEY", "S3_SECRET_KEY"} {
		environment := maps.Clone(completeEnvironment)
		delete(environment, name)
		output, err := createBinaryCommand(environment).CombinedOutput()
		assert.EqualError(t, err, "exit status 1", name)
		assert.Contains(t, string(output), `\"`+name+`\" should not be empty`)
	}
}
