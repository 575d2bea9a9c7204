package encryption_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/encryption"
)

var (
	oldKey    = bytes.Repeat([]byte{1}, encryption.KeyLength)
	newKey    = bytes.Repeat([]byte{2}, encryption.KeyLength)
	plaintext = []byte("سوّي اللي يريحك")
)

func createKeyring(t *testing.T, keys ...[]byte) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(keys)
	require.NoError(t, err)
	return keyring
}

func TestDecryptOpensAValueOfAnInactiveKey(t *testing.T) {
	ciphertext := createKeyring(t, oldKey).Encrypt(plaintext)

	actual, err := createKeyring(t, newKey, oldKey).Decrypt(ciphertext)

	require.NoError(t, err)
	require.Equal(t, plaintext, actual)
}

func TestEncryptUsesANewNonceForEachValue(t *testing.T) {
	keyring := createKeyring(t, oldKey)

	require.NotEqual(t, keyring.Encrypt(plaintext), keyring.Encrypt(plaintext))
}

func TestDecryptNamesAMissingKey(t *testing.T) {
	_, err := createKeyring(t, newKey).Decrypt(createKeyring(t, oldKey).Encrypt(plaintext))

	require.ErrorContains(t, err, "is not in ENCRYPTION_KEYS")
}

func TestDecryptRejectsAModifiedValue(t *testing.T) {
	keyring := createKeyring(t, oldKey)
	ciphertext := keyring.Encrypt(plaintext)
	ciphertext[len(ciphertext)-1] ^= 1

	_, err := keyring.Decrypt(ciphertext)

	require.Error(t, err)
}

func TestNewKeyringRejectsAnAES128Key(t *testing.T) {
	_, err := encryption.NewKeyring([][]byte{oldKey[:16]})

	require.ErrorContains(t, err, "has 16 bytes, expected 32")
}
