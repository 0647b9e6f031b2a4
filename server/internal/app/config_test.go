package app_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
)

func TestConfigWithoutSecretsIsRefused(t *testing.T) {
	_, err := env.ParseAsWithOptions[app.Config](env.Options{Environment: map[string]string{}})
	for _, variable := range []string{"SECRET_KEY", "S3_ACCESS_KEY", "S3_SECRET_KEY", "DATABASE_URL", "REDIS_URL"} {
		assert.ErrorContains(t, err, `"`+variable+`"`)
	}
}

func TestShortSecretKeyIsRefused(t *testing.T) {
	_, err := app.New(t.Context(), app.Config{SecretKey: "short"}, app.Dependencies{})
	assert.ErrorContains(t, err, "SECRET_KEY must have at least 32 bytes")
}

func TestPublicURLWithoutSchemeIsRefused(t *testing.T) {
	_, err := app.New(t.Context(), app.Config{API: api.Config{PublicURL: "api.example.com"}}, app.Dependencies{})
	assert.ErrorContains(t, err, "PUBLIC_URL must be an http or https URL")
}
