package tests

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

// createExportPaths returns a Plus user with the path of each kind of export.
func createExportPaths(server *harness.Server) (*harness.Client, []string) {
	relationship, chatImport := createImportedRelationship(server)
	return relationship.Client, []string{
		fmt.Sprintf("/imports/%s/export", chatImport.ID),
		fmt.Sprintf("/sessions/%s/export", chatImport.SessionID),
		fmt.Sprintf("/reports/%s/export", createFinishedReport(server, relationship).ID),
	}
}

func TestEveryExportRequiresPlus(t *testing.T) {
	server := harness.StartServer(t)
	client, paths := createExportPaths(server)
	for _, path := range paths {
		client.Send("GET", path, nil).RequireSuccess()
	}

	setPlanExpired(t, server, client.UserID)

	for _, path := range paths {
		client.Send("GET", path, nil).RequireError(403, "plus_required")
	}
}

func TestAnotherUsersExportsAreNotFound(t *testing.T) {
	server := harness.StartServer(t)
	_, paths := createExportPaths(server)
	otherUser := server.CreatePlusUser()

	for _, path := range paths {
		otherUser.Send("GET", path, nil).RequireError(404, "not_found")
	}
}

func TestASessionExportHoldsEveryPageOldestFirst(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	firstAnswer := relationship.CreateAnswer(nil)
	for range 11 {
		relationship.CreateAnswer(harness.Object{"sessionId": firstAnswer.SessionID})
	}

	actual := harness.Decode[contract.SessionExport](relationship.Send("GET", fmt.Sprintf("/sessions/%s/export", firstAnswer.SessionID), nil))

	require.Len(t, actual.Messages, 24)
	require.Equal(t, firstAnswer.ID, actual.Messages[1].ID)
}

func TestARunningReportCannotBeExported(t *testing.T) {
	relationship, _ := createImportedRelationship(harness.StartServer(t))

	relationship.Send("GET", fmt.Sprintf("/reports/%s/export", startReport(relationship).ID), nil).RequireError(404, "not_found")
}
