package main

import (
	"cmp"
	"log/slog"
	"maps"
	"net"
	"os"
	"strconv"

	"github.com/caarlos0/env/v11"

	"twofoil/server/dev/fake"
	"twofoil/server/internal/app"
)

const (
	loopbackName    = "localhost"
	loopbackAddress = "127.0.0.1"
	// storagePortOffset steps over 8081, the default port of Metro.
	storagePortOffset = 10
)

type devSettings struct {
	Port          int        `env:"PORT" envDefault:"8080"`
	StoragePort   int        `env:"DEV_STORAGE_PORT"`
	DataDirectory string     `env:"DEV_DATA_DIRECTORY" envDefault:".dev-data"`
	Host          string     `env:"DEV_HOST" envDefault:"localhost"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

type config struct {
	devSettings
	App app.Config
}

func loadConfig() (config, error) {
	settings, err := env.ParseAs[devSettings]()
	if err != nil {
		return config{}, err
	}
	settings.StoragePort = cmp.Or(settings.StoragePort, settings.Port+storagePortOffset)

	environment := map[string]string{
		"DATABASE_URL": "postgres:///twofoil_dev",
		"REDIS_URL":    "redis://localhost:6379/0",
		"SECRET_KEY":   "not-a-secret-for-development-only",
		// Test browsers sign in hundreds of times, all from one address.
		"PASSCODE_SENDS_PER_EMAIL": "100000",
		"PASSCODE_SENDS_PER_IP":    "100000",
		"REQUESTS_PER_SECOND":      "1000",
		"SOCKETS_PER_USER":         "100",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	// Copied last, so that S3 variables in the shell never point the dev entry at real storage.
	maps.Copy(environment, map[string]string{
		"PUBLIC_URL":         formatURL(settings.Host, settings.Port),
		"S3_ENDPOINT":        formatURL(loopbackAddress, settings.StoragePort),
		"S3_PUBLIC_ENDPOINT": formatURL(settings.Host, settings.StoragePort),
		"S3_BUCKET":          fake.Bucket,
		"S3_ACCESS_KEY":      "dev",
		"S3_SECRET_KEY":      "dev",
	})
	appConfig, err := env.ParseAsWithOptions[app.Config](env.Options{Environment: environment})
	return config{devSettings: settings, App: appConfig}, err
}

func (s devSettings) getListenHost() string {
	if s.Host == loopbackName {
		return loopbackAddress
	}
	return ""
}

func formatURL(host string, port int) string {
	return "http://" + net.JoinHostPort(host, strconv.Itoa(port))
}
