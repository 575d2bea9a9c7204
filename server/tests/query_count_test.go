package tests

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/tests/harness"
)

func TestTheQueryCountOfAReadDoesNotGrowWithItsData(t *testing.T) {
	server := harness.StartServer(t)
	countQueries := func(itemCount int) map[string]int64 {
		account := server.CreateAccount()
		account.GrowLists(itemCount)
		account.InsertMessages(20 * itemCount)
		countsByOperation := map[string]int64{}
		for _, operation := range harness.ListOperations(t) {
			if operation.Method == "GET" {
				path, _ := account.BuildCall(operation)
				countBefore := server.Store.GetQueryCount()
				account.Send("GET", path, nil).RequireSuccess()
				countsByOperation[operation.OperationID] = server.Store.GetQueryCount() - countBefore
			}
		}
		return countsByOperation
	}

	expected := countQueries(1)

	require.Positive(t, expected["ListSessions"])
	require.Equal(t, expected, countQueries(5))
}
