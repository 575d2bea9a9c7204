package repository

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

const defaultPageSize = 20

// sortKey is a row's position in a list. A cursor is the key of the previous page's last row.
type sortKey struct {
	Time time.Time
	ID   uuid.UUID
}

// findPage returns one page of query in descending order of timeColumn and id.
func findPage[Row any](query *gorm.DB, timeColumn string, request model.PageRequest, getSortKey func(Row) sortKey) (model.Page[Row], error) {
	if request.Cursor != "" {
		key, err := decodeCursor(request.Cursor)
		if err != nil {
			return model.Page[Row]{}, err
		}
		query = query.Where("("+timeColumn+", id) < (?, ?)", key.Time, key.ID)
	}
	pageSize := cmp.Or(request.Limit, defaultPageSize)
	rows, err := findRows[Row](query.Order(timeColumn + " DESC, id DESC").Limit(pageSize + 1))
	if err != nil || len(rows) <= pageSize {
		return model.Page[Row]{Items: rows}, err
	}
	encodedKey, err := json.Marshal(getSortKey(rows[pageSize-1]))
	return model.Page[Row]{Items: rows[:pageSize], NextCursor: base64.RawURLEncoding.EncodeToString(encodedKey)}, err
}

func decodeCursor(cursor string) (key sortKey, err error) {
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, model.ErrInvalidRequest.WithMessage("cursor is not the nextCursor of a page")
	}
	return key, nil
}
