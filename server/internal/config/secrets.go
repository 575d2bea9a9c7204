package config

import (
	"bytes"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"unicode/utf8"
)

const (
	secretLength = 32
	// Among 32 random bytes, fewer than 16 are distinct with a probability below 1e-12.
	minDistinctByteCount = 16
)

// Secret is 32 random bytes, written in base64.
type Secret []byte

// UnmarshalText decodes base64. Invalid input leaves the secret empty, so that validation reports
// it under its variable name.
func (s *Secret) UnmarshalText(text []byte) error {
	if decoded, err := base64.StdEncoding.AppendDecode(nil, bytes.TrimSpace(text)); err == nil {
		*s = decoded
	}
	return nil
}

// Secrets holds the server's keys. The first of EncryptionKeys encrypts; all of them decrypt.
type Secrets struct {
	JWTSecret      Secret   `env:"JWT_SECRET,notEmpty"`
	HMACSecret     Secret   `env:"HMAC_SECRET,notEmpty"`
	EncryptionKeys []Secret `env:"ENCRYPTION_KEYS,notEmpty"`
}

func (s Secrets) validate() error {
	var problems []error
	namesBySecret := map[string]string{}
	validateSecret := func(name string, secret Secret) {
		if isWeak(secret) {
			problems = append(problems, fmt.Errorf("%s is not %d random bytes in base64; generate it with `openssl rand -base64 32`", name, secretLength))
		} else if otherName, isReused := namesBySecret[string(secret)]; isReused {
			problems = append(problems, fmt.Errorf("%s has the same value as %s", name, otherName))
		}
		namesBySecret[string(secret)] = name
	}
	validateSecret("JWT_SECRET", s.JWTSecret)
	validateSecret("HMAC_SECRET", s.HMACSecret)
	for index, key := range s.EncryptionKeys {
		validateSecret(fmt.Sprintf("ENCRYPTION_KEYS[%d]", index), key)
	}
	return errors.Join(problems...)
}

// isWeak reports whether secret has the wrong length, is repetitive, or is an encoded passphrase.
func isWeak(secret Secret) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values(secret)))
	return len(secret) != secretLength || len(distinctBytes) < minDistinctByteCount || utf8.Valid(secret)
}
