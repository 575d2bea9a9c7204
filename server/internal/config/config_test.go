package config_test

import (
	"crypto/sha256"
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/config"
)

func deriveSecret(seed string) string {
	digest := sha256.Sum256([]byte(seed))
	return base64.StdEncoding.EncodeToString(digest[:])
}

func createRequiredVariables() map[string]string {
	return map[string]string{
		"PUBLIC_BASE_URL": "https://lammah.example/",
		"DATABASE_URL":    "postgres:///lammah",
		"REDIS_URL":       "redis://localhost:6379",
		"JWT_SECRET":      deriveSecret("jwt"),
		"HMAC_SECRET":     deriveSecret("hmac"),
		"ENCRYPTION_KEYS": deriveSecret("new") + ", " + deriveSecret("old"),
		"LLM_BASE_URL":    "https://model.example/v1",
		"LLM_MODEL":       "model",
		"SMTP_HOST":       "mail.example",
		"SMTP_FROM":       "hello@lammah.example",
	}
}

func TestLoadAcceptsTheRequiredVariables(t *testing.T) {
	actual, err := config.Load(createRequiredVariables())

	require.NoError(t, err)
	require.Equal(t, "https://lammah.example", actual.PublicBaseURL)
	require.Len(t, actual.Secrets.EncryptionKeys, 2)
	require.Equal(t, 16, actual.LLM.Concurrency)
}

func TestLoadNamesAMissingVariable(t *testing.T) {
	for name := range createRequiredVariables() {
		t.Run(name, func(t *testing.T) {
			variables := createRequiredVariables()
			delete(variables, name)

			_, err := config.Load(variables)

			require.ErrorContains(t, err, name)
		})
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	encode := base64.StdEncoding.EncodeToString
	for title, testCase := range map[string]struct{ name, value string }{
		"short secret":       {"JWT_SECRET", "changeme"},
		"not base64":         {"JWT_SECRET", "correct horse battery staple, twice over!"},
		"zero bytes":         {"HMAC_SECRET", encode(make([]byte, 32))},
		"encoded passphrase": {"ENCRYPTION_KEYS", encode([]byte("0123456789abcdefghijklmnopqrstuv"))},
		"reused secret":      {"HMAC_SECRET", deriveSecret("jwt")},
		"URL without scheme": {"LLM_BASE_URL", "model.example/v1"},
		"origin with a path": {"PUBLIC_BASE_URL", "https://lammah.example/api/v1"},
		"zero concurrency":   {"LLM_CONCURRENCY", "0"},
		"unknown choice":     {"SMTP_SECURITY", "ssl"},
	} {
		t.Run(title, func(t *testing.T) {
			variables := createRequiredVariables()
			variables[testCase.name] = testCase.value

			_, err := config.Load(variables)

			require.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestLoadIgnoresSpacesInAList(t *testing.T) {
	variables := createRequiredVariables()
	variables["TRUSTED_PROXIES"], variables["PASSKEY_REDIRECT_URIS"] = "10.0.0.0/8, ::1/128", "a://passkey, b://passkey"

	actual, err := config.Load(variables)

	require.NoError(t, err)
	require.Equal(t, []string{"10.0.0.0/8", "::1/128"}, actual.TrustedProxies)
	require.Equal(t, []string{"a://passkey", "b://passkey"}, actual.PasskeyRedirectURIs)
}
