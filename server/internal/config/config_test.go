package config

import (
	"maps"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://sideout@database.example/sideout",
		"REDIS_URL":        "redis://redis.example:6379",
		"PUBLIC_URL":       "https://sideout.example",
		"UPLOAD_DIRECTORY": "/var/lib/sideout",
		"SMTP_HOST":        "smtp.example",
		"SMTP_FROM":        "Sideout <hello@sideout.example>",
	}
}

func loadWith(overrides map[string]string) (Config, error) {
	environment := buildRequiredEnvironment()
	maps.Copy(environment, overrides)
	return parseEnvironment(env.Options{Environment: environment})
}

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, 8080, settings.Port)
	assert.Equal(t, 16, settings.DatabasePoolSize)
	assert.Equal(t, 587, settings.SMTP.Port)
	assert.Equal(t, TLSModeStartTLS, settings.SMTP.TLS)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := parseEnvironment(env.Options{Environment: map[string]string{"PORT": "8080"}})

	for variable := range buildRequiredEnvironment() {
		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{
		"PORT":               "70000",
		"DATABASE_URL":       "mysql://database.example",
		"DATABASE_POOL_SIZE": "0",
		"REDIS_URL":          "redis.example:6379",
		"PUBLIC_URL":         "sideout.example",
		"TRUSTED_PROXIES":    "10.0.0.1",
		"SMTP_FROM":          "Sideout",
		"SMTP_TLS":           "ssl",
		"SMTP_USERNAME":      "without-a-password",
	}
	for variable, value := range invalidValues {
		t.Run(variable, func(t *testing.T) {
			_, err := loadWith(map[string]string{variable: value})

			assert.ErrorContains(t, err, variable)
		})
	}
}

func TestLoadKeepsAPasswordOutOfItsError(t *testing.T) {
	_, err := loadWith(map[string]string{"DATABASE_URL": "mysql://sideout:hunter2@database.example"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestLoadTrimsListEntries(t *testing.T) {
	settings, err := loadWith(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, 192.168.0.0/16,"})

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.168.0.0/16"}, settings.TrustedProxies)
}

func TestLoadDropsTheTrailingSlashOfThePublicURL(t *testing.T) {
	settings, err := loadWith(map[string]string{"PUBLIC_URL": "https://sideout.example/"})

	require.NoError(t, err)
	assert.Equal(t, "https://sideout.example", settings.PublicURL)
}
