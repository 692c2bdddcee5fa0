package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":      "postgres:///foldwell",
	"REDIS_URL":         "redis://localhost",
	"JWT_SECRET":        strings.Repeat("s", 32),
	"STORAGE_DIRECTORY": "storage",
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		t.Setenv(name, "")
	}

	_, err := config.Load[config.Server](nil)

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestMalformedVariableDoesNotHideOtherErrors(t *testing.T) {
	t.Setenv("PORT", "http")
	t.Setenv("MODEL_TIMEOUT", "90")
	t.Setenv("JWT_SECRET", "")

	_, err := config.Load[config.Server](nil)

	for _, expectedText := range []string{"PORT is invalid", "MODEL_TIMEOUT is invalid", "JWT_SECRET is not set"} {
		assert.ErrorContains(t, err, expectedText)
	}
}

func TestEnvironmentOverridesDefaultsUnlessEmpty(t *testing.T) {
	t.Setenv("REDIS_URL", "redis://localhost/2")
	t.Setenv("STORAGE_DIRECTORY", "")
	t.Setenv("PORT", "")

	settings, err := config.Load[config.Server](requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, "redis://localhost/2", settings.RedisURL)
	assert.Equal(t, "storage", settings.StorageDirectory)
	assert.EqualValues(t, 8080, settings.Port)
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"PORT=70000", "MODEL_TIMEOUT=90", "MODEL_TIMEOUT=0s", "MODEL_ATTACHMENT_BYTES=0", "JWT_SECRET=short",
		"CONSULT_COST_POINTS=-1", "SHUTDOWN_TIMEOUT=0s", "DATABASE_MAX_CONNECTIONS=0", "DATABASE_MAX_CONNECTIONS=many",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			t.Setenv(name, value)

			_, err := config.Load[config.Server](requiredVariables)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestModelBaseURLNeedsScheme(t *testing.T) {
	t.Setenv("MODEL_BASE_URL", "localhost:11434/v1")

	_, err := config.Load[config.Model](map[string]string{"MODEL_NAME": "model"})

	assert.ErrorContains(t, err, "MODEL_BASE_URL")
}
