package app

import (
	"errors"
	"fmt"
	"net/url"

	"twofoil/server/internal/api"
	"twofoil/server/internal/media"
	"twofoil/server/internal/store"
)

const minSecretKeyBytes = 32

// Config holds the settings that the production and dev entries share.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`
	// SecretKey signs tokens and keys the hashes of passcodes. Changing it signs everybody out.
	SecretKey      string `env:"SECRET_KEY,notEmpty"`
	SocketsPerUser int    `env:"SOCKETS_PER_USER" envDefault:"10"`

	API     api.Config
	Store   store.Config
	Storage media.Config
}

func (c Config) validate() error {
	var problems []error
	if len(c.SecretKey) < minSecretKeyBytes {
		problems = append(problems, fmt.Errorf("SECRET_KEY must have at least %d bytes", minSecretKeyBytes))
	}
	if c.DatabaseMaxConnections < 1 {
		problems = append(problems, errors.New("DATABASE_MAX_CONNECTIONS must be at least 1"))
	}
	return errors.Join(append(problems,
		checkHTTPURL("PUBLIC_URL", c.API.PublicURL),
		checkHTTPURL("S3_ENDPOINT", c.Storage.Endpoint),
		checkHTTPURL("S3_PUBLIC_ENDPOINT", c.Storage.PublicEndpoint),
	)...)
}

func checkHTTPURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL", variable)
	}
	return nil
}
