package repository

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

const rotationBatchSize = 50_000

type encryptedColumn struct {
	TableName  string
	ColumnName string
}

// VerifyEncryptionKeys decrypts one stored row, if any exists.
func (s *Store) VerifyEncryptionKeys(ctx context.Context) error {
	_, err := findRows[model.Relationship](s.newQuery(ctx).Limit(1))
	return err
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
			rowCount, err := s.rotateValue(ctx, table, column, rowAddress)
			if err != nil {
				return valueCount, err
			}
			valueCount += rowCount
		}
	}
}

// rotateValue writes only over the ciphertext that it read, since a concurrent write can give
// rowAddress to another row.
func (s *Store) rotateValue(ctx context.Context, table clause.Table, column clause.Column, rowAddress string) (rowCount int, err error) {
	var row struct{ Ciphertext []byte }
	err = s.newQuery(ctx).Raw("SELECT ? AS ciphertext FROM ? WHERE ctid = ?::tid", column, table, rowAddress).Find(&row).Error
	if err != nil || row.Ciphertext == nil {
		return 0, err
	}
	plaintext, err := s.keyring.Decrypt(row.Ciphertext)
	if err != nil {
		return 0, err
	}
	result := s.newQuery(ctx).Exec("UPDATE ? SET ? = ? WHERE ctid = ?::tid AND ? = ?",
		table, column, s.keyring.Encrypt(plaintext), rowAddress, column, row.Ciphertext)
	return int(result.RowsAffected), result.Error
}
