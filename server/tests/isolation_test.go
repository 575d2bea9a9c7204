package tests

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/tests/harness"
)

// forEachOperation runs a subtest, with its own server and account, for each operation that isSelected accepts.
func forEachOperation(t *testing.T, isSelected func(harness.Operation) bool, run func(*testing.T, *harness.Server, harness.Account, harness.Operation)) {
	t.Parallel()
	for _, operation := range harness.ListOperations(t) {
		if isSelected(operation) {
			t.Run(operation.OperationID, func(t *testing.T) {
				server := harness.StartServer(t)
				run(t, server, server.CreateAccount(), operation)
			})
		}
	}
}

func isProtected(operation harness.Operation) bool {
	return operation.Security == nil
}

func TestOnlySignInOperationsArePublic(t *testing.T) {
	var actual []string
	for _, operation := range harness.ListOperations(t) {
		if !isProtected(operation) {
			actual = append(actual, operation.OperationID)
		}
	}

	require.Equal(t, []string{"BeginPasskeySignIn", "FinishPasskeyCeremony", "RequestSignInCode", "SignInWithPasskey", "VerifySignInCode"}, actual)
}

func TestAProtectedOperationServesOnlyTheOwner(t *testing.T) {
	forEachOperation(t, isProtected, func(t *testing.T, server *harness.Server, owner harness.Account, operation harness.Operation) {
		path, body := owner.BuildCall(operation)

		server.NewClient().Send(operation.Method, path, body).RequireError(401, "unauthorized")
		// A link token is meant for another user; every other path parameter is a private ID.
		if namesResource := strings.Contains(operation.Path, "Id}") || strings.Contains(fmt.Sprint(path, body), owner.ID.String()); namesResource {
			server.CreatePlusUser().Send(operation.Method, path, body).RequireError(404, "not_found")
		}
		owner.Send(operation.Method, path, body).RequireSuccess()
	})
}

func TestAReadWithoutAnIDIgnoresOtherUsersData(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	readBodies := func() (bodies []string) {
		for _, operation := range harness.ListOperations(t) {
			if operation.Method == "GET" && !strings.Contains(operation.Path, "{") {
				bodies = append(bodies, string(client.Send("GET", operation.Path, nil).Body))
			}
		}
		return bodies
	}
	expected := readBodies()

	createFullAccount(t, server)

	require.Equal(t, expected, readBodies())
}

func TestAMessageCannotJoinAnotherUsersSession(t *testing.T) {
	server := harness.StartServer(t)
	sessionID := server.CreateAccount().CreateAnswer(nil).SessionID

	actual := server.CreateAccount().CreateAnswer(harness.Object{"sessionId": sessionID})

	require.NotEqual(t, sessionID, actual.SessionID)
}

func TestAMessageCannotClaimAnotherUsersImage(t *testing.T) {
	server := harness.StartServer(t)
	imageID := server.CreateAccount().CreateImage()

	server.CreateAccount().SendImages(imageID).RequireError(409, "image_expired")
}
