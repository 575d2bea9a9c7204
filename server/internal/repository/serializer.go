package repository

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"gorm.io/gorm/schema"

	"lammah/internal/encryption"
)

const paddingBlockLength = 16

// GORM's serializer registry is global, so each Store passes its keyring through the context.
type keyringContextKey struct{}

// encryptedSerializer stores a field tagged `gorm:"serializer:encrypted"` as encrypted JSON, or
// as its own bytes when it is a []byte. Empty values are encrypted too, and NULL reads as the
// zero value.
type encryptedSerializer struct{}

func init() {
	schema.RegisterSerializer("encrypted", encryptedSerializer{})
}

func getKeyring(ctx context.Context) *encryption.Keyring {
	return ctx.Value(keyringContextKey{}).(*encryption.Keyring)
}

func (encryptedSerializer) Value(ctx context.Context, field *schema.Field, _ reflect.Value, fieldValue any) (any, error) {
	if content, isBinary := fieldValue.([]byte); isBinary {
		return getKeyring(ctx).Encrypt(content), nil
	}
	plaintext, err := json.Marshal(fieldValue)
	if err != nil {
		return nil, fmt.Errorf("encode column %s: %w", field.DBName, err)
	}
	return getKeyring(ctx).Encrypt(padJSON(plaintext)), nil
}

// padJSON appends spaces, which JSON ignores, so that the length of a ciphertext does not identify
// a short value such as a support risk.
func padJSON(document []byte) []byte {
	return append(document, bytes.Repeat([]byte(" "), paddingBlockLength-len(document)%paddingBlockLength)...)
}

func (encryptedSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, columnValue any) error {
	target := field.ReflectValueOf(ctx, row)
	target.SetZero()
	if columnValue == nil {
		return nil
	}
	plaintext, err := getKeyring(ctx).Decrypt(columnValue.([]byte))
	if err != nil {
		return fmt.Errorf("read column %s: %w", field.DBName, err)
	}
	if target.Type() == reflect.TypeFor[[]byte]() {
		target.SetBytes(plaintext)
		return nil
	}
	return json.Unmarshal(plaintext, target.Addr().Interface())
}
