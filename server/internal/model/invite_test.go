package model_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/model"
)

func TestAnInviteCodeHasEightCharactersAndNoConfusableOne(t *testing.T) {
	for range 500 {
		actual, err := model.NewInviteCode(model.NewID())

		require.NoError(t, err)
		require.Regexp(t, "^[A-Z0-9]{8}$", actual.Code)
		require.NotRegexp(t, "[0O1IL2Z5S8BGUV]", actual.Code)
	}
}
