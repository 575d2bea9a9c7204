package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/model"
)

func TestALinkExpiresExactlyAtExpiresAt(t *testing.T) {
	test := model.CompatibilityTest{ExpiresAt: time.Date(2027, 1, 15, 9, 0, 0, 0, time.UTC)}

	require.Equal(t, model.LinkOpen, test.GetLinkStatus(test.ExpiresAt.Add(-time.Microsecond)))
	require.Equal(t, model.LinkExpired, test.GetLinkStatus(test.ExpiresAt))
}
