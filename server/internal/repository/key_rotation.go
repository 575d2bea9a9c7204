package repository

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"
)

const rotationBatchSize = 50_000

type encryptedColumn struct {
	TableName  string
	ColumnName string
}

// RotateEncryptionKey re-encrypts every value that is not under the active key, and returns their
// count. It can run beside the API and can be interrupted and repeated.
func (s *Store) RotateEncryptionKey(ctx context.Context) (valueCount int, err error) {
	columns, err := findRows[encryptedColumn](s.newQuery(ctx).Raw(`
		SELECT table_name, column_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND domain_name = 'ciphertext'`))
	if err != nil {
		return 0, err
	}
	for _, column := range columns {
		columnValueCount, err := s.rotateColumn(ctx, column)
		valueCount += columnValueCount
		if err != nil {
			return valueCount, fmt.Errorf("rotate %s.%s: %w", column.TableName, column.ColumnName, err)
		}
	}
	return valueCount, nil
}

// rotateColumn repeats until no old value is left, since a concurrent update moves a row's ctid.
func (s *Store) rotateColumn(ctx context.Context, target encryptedColumn) (valueCount int, err error) {
	table, column := clause.Table{Name: target.TableName}, clause.Column{Name: target.ColumnName}
	header := s.keyring.GetActiveHeader()
	for {
		rowAddresses, err := findRows[string](s.newQuery(ctx).
			Raw("SELECT ctid::text FROM ? WHERE substr(?, 1, ?) <> ? LIMIT ?", table, column, len(header), header, rotationBatchSize))
		if err != nil || len(rowAddresses) == 0 {
			return valueCount, err
		}
		for _, rowAddress := range rowAddresses {
			if err := s.rotateValue(ctx, table, column, rowAddress); err != nil {
				return valueCount, err
			}
			valueCount++
		}
	}
}

func (s *Store) rotateValue(ctx context.Context, table clause.Table, column clause.Column, rowAddress string) error {
	return s.RunTransaction(ctx, func(store *Store) error {
		var row struct{ Ciphertext []byte }
		err := store.newQuery(ctx).Raw("SELECT ? AS ciphertext FROM ? WHERE ctid = ?::tid FOR NO KEY UPDATE", column, table, rowAddress).Find(&row).Error
		if err != nil || row.Ciphertext == nil {
			return err
		}
		plaintext, err := s.keyring.Decrypt(row.Ciphertext)
		if err != nil {
			return err
		}
		return store.newQuery(ctx).Exec("UPDATE ? SET ? = ? WHERE ctid = ?::tid", table, column, s.keyring.Encrypt(plaintext), rowAddress).Error
	})
}
