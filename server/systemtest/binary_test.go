package systemtest

import (
	"context"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"runtime/debug"
	"slices"
	"syscall"
	"testing"
	"time"

	"twofoil/server/internal/app"
	"twofoil/server/internal/servertest"
)

const productionPackage = "twofoil/server/cmd/server"

var (
	binaryPath     string
	startedPattern = regexp.MustCompile(`"msg":"server started","address":"(.+?)","metrics_address":"(.+?)"`)
)

// serverProcess is a running production binary.
type serverProcess struct {
	*process
	server     *servertest.Server
	metricsURL string
}

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "twofoil-")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "server")
	if err := buildBinary(); err != nil {
		log.Panic(err)
	}
	m.Run()
}

// buildBinary uses the test's own -race setting, so the packages come from the build cache.
func buildBinary() error {
	buildInfo, _ := debug.ReadBuildInfo()
	isRace := slices.Contains(buildInfo.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
	command := exec.CommandContext(context.Background(), "go", "build", fmt.Sprintf("-race=%t", isRace), "-buildvcs=false", "-o", binaryPath, productionPackage)
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("build %s: %w\n%s", productionPackage, err, output)
	}
	return nil
}

// buildEnvironment returns every required variable. Its SMTP server closes each connection.
func buildEnvironment(t *testing.T, config app.Config) map[string]string {
	return map[string]string{
		"LISTEN_HOST":        "127.0.0.1",
		"PORT":               "0",
		"METRICS_PORT":       "0",
		"PUBLIC_URL":         "http://api.invalid",
		"REQUEST_BURST":      "1000000",
		"SECRET_KEY":         config.SecretKey,
		"DATABASE_URL":       config.DatabaseURL,
		"REDIS_URL":          config.RedisURL,
		"S3_ENDPOINT":        config.Storage.Endpoint,
		"S3_PUBLIC_ENDPOINT": config.Storage.Endpoint,
		"S3_BUCKET":          config.Storage.Bucket,
		"S3_ACCESS_KEY":      config.Storage.AccessKey,
		"S3_SECRET_KEY":      config.Storage.SecretKey,
		"SMTP_ADDRESS":       servertest.StartClosingListener(t),
		"SMTP_FROM":          "Twofoil <hello@example.com>",
		"SMTP_SECURITY":      "none",
	}
}

// createBinaryCommand passes on none of the test's own variables.
func createBinaryCommand(environment map[string]string) *exec.Cmd {
	command := createServiceCommand(binaryPath)
	command.Env = []string{"GORACE=halt_on_error=1"}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func startBinary(t *testing.T, environment map[string]string) serverProcess {
	started := startProcess(t, createBinaryCommand(environment), syscall.SIGKILL)
	var addresses []string
	started.waitUntilReady(t, func() bool {
		addresses = startedPattern.FindStringSubmatch(started.output.String())
		return addresses != nil
	})
	return serverProcess{process: started, server: servertest.NewRemote(t, "http://"+addresses[1]), metricsURL: "http://" + addresses[2] + "/metrics"}
}

// startServerAtRealTime returns an in-process instance whose sessions the binary accepts too.
func startServerAtRealTime(t *testing.T, options ...servertest.Option) *servertest.Server {
	server := servertest.New(t, options...)
	server.Clock.Advance(time.Since(servertest.StartTime))
	return server
}

func withRedis(redis *redisServer) servertest.Option {
	return func(config *app.Config) { config.RedisURL = redis.url }
}
