// Package encryption encrypts stored content with AES-256-GCM.
//
// A ciphertext is: 0xFF 0x01, a 4-byte key ID, a 12-byte nonce, and the sealed plaintext.
package encryption

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"errors"
	"fmt"
)

// KeyLength is the byte length of an AES-256 key.
const KeyLength = 32

const (
	formatPrefix = "\xff\x01"
	keyIDLength  = 4
	headerLength = len(formatPrefix) + keyIDLength
)

// Keyring encrypts with its first key and decrypts with any of its keys.
type Keyring struct {
	activeHeader    []byte
	ciphersByHeader map[string]cipher.AEAD
}

// NewKeyring builds a Keyring. A key's ID is the start of its SHA-256 digest.
func NewKeyring[Key ~[]byte](keys []Key) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("create keyring: keys is empty")
	}
	keyring := &Keyring{activeHeader: buildHeader(keys[0]), ciphersByHeader: map[string]cipher.AEAD{}}
	for index, key := range keys {
		if len(key) != KeyLength {
			return nil, fmt.Errorf("create keyring: key %d has %d bytes, expected %d", index, len(key), KeyLength)
		}
		block, err := aes.NewCipher(key)
		if err != nil {
			return nil, fmt.Errorf("create keyring: key %d: %w", index, err)
		}
		aead, err := cipher.NewGCMWithRandomNonce(block)
		if err != nil {
			return nil, fmt.Errorf("create keyring: key %d: %w", index, err)
		}
		keyring.ciphersByHeader[string(buildHeader(key))] = aead
	}
	return keyring, nil
}

func buildHeader(key []byte) []byte {
	digest := sha256.Sum256(key)
	return append([]byte(formatPrefix), digest[:keyIDLength]...)
}

// GetActiveHeader returns the bytes that every value under the active key starts with.
func (k *Keyring) GetActiveHeader() []byte {
	return bytes.Clone(k.activeHeader)
}

// Encrypt seals plaintext with the active key.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	aead := k.ciphersByHeader[string(k.activeHeader)]
	return aead.Seal(k.GetActiveHeader(), nil, plaintext, k.activeHeader)
}

// Decrypt opens ciphertext with the key that its header names.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	if len(ciphertext) < headerLength {
		return nil, fmt.Errorf("decrypt: ciphertext has %d bytes, expected at least %d", len(ciphertext), headerLength)
	}
	header, sealed := ciphertext[:headerLength], ciphertext[headerLength:]
	aead, found := k.ciphersByHeader[string(header)]
	if !found {
		return nil, fmt.Errorf("decrypt: key ID %x is not in ENCRYPTION_KEYS", header[len(formatPrefix):])
	}
	plaintext, err := aead.Open(nil, nil, sealed, header)
	if err != nil {
		return nil, fmt.Errorf("decrypt: %w", err)
	}
	return plaintext, nil
}
