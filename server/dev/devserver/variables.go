package devserver

import (
	"crypto/sha256"
	"encoding/base64"
)

// ApplyDefaults returns the dev settings overridden by the non-empty values of variables.
func ApplyDefaults(variables map[string]string) map[string]string {
	merged := map[string]string{
		"HTTP_ADDRESS":    "127.0.0.1:8080",
		"PREVIEW_ORIGIN":  "http://localhost:8081",
		"DATABASE_URL":    "postgres:///lammah_dev",
		"REDIS_URL":       "redis://localhost:6379",
		"REDIS_NAMESPACE": "lammah_dev",
		"SWEEP_INTERVAL":  "500ms",
		"JWT_SECRET":      deriveSecret("jwt"),
		"HMAC_SECRET":     deriveSecret("hmac"),
		"ENCRYPTION_KEYS": deriveSecret("encryption"),
		"LLM_MODEL":       "fake",
		"SMTP_HOST":       "localhost",
		"SMTP_FROM":       "dev@lammah.test",
	}
	for name, value := range variables {
		if value != "" {
			merged[name] = value
		}
	}
	return merged
}

// deriveSecret is deterministic, so that dev data and tokens survive a restart.
func deriveSecret(purpose string) string {
	digest := sha256.Sum256([]byte("lammah dev " + purpose))
	return base64.StdEncoding.EncodeToString(digest[:])
}
