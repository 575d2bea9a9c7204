package tests

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func postRelationship(client *harness.Client, name, relationshipType, birthDate string) harness.Response {
	return client.Send("POST", "/relationships", harness.Object{"name": name, "type": relationshipType, "grammaticalGender": "male", "birthDate": birthDate})
}

func TestAMotherIsAlwaysFeminine(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	actual := harness.Decode[contract.Relationship](postRelationship(client, "الوالدة", "mother", ""))

	require.EqualValues(t, "female", actual.GrammaticalGender)
}

func TestTheNameLimitCountsCodePoints(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	postRelationship(client, strings.Repeat("😀", 40), "friend", "").RequireSuccess()
	postRelationship(client, strings.Repeat("😀", 41), "friend", "").RequireError(400, "invalid_request")
}

func TestABlankNameIsRefused(t *testing.T) {
	postRelationship(harness.StartServer(t).CreateFreeUser(), " \u200f ", "friend", "").RequireError(400, "invalid_request")
}

func TestAnImpossibleBirthDateIsRefused(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	for _, birthDate := range []string{"1995-02-30", "2100-01-01", "1415-09-01"} {
		postRelationship(client, "سعد", "friend", birthDate).RequireError(400, "invalid_request")
	}
}

func TestUpdatingARelationshipReplacesItsFields(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	relationship.Send("PUT", relationship.Path, harness.Object{"name": " نوير ", "type": "sibling", "grammaticalGender": "female"}).RequireSuccess()

	actual := harness.Decode[contract.RelationshipPage](relationship.Send("GET", "/relationships", nil)).Items[0]
	require.Equal(t, "نوير", actual.Name)
	require.EqualValues(t, "sibling", actual.Type)
}

func TestRelationshipsArePagedByLatestActivity(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	first, second, third := client.CreateRelationship(), client.CreateRelationship(), client.CreateRelationship()
	first.CreateAnswer(nil)

	firstPage := harness.Decode[contract.RelationshipPage](client.Send("GET", "/relationships?limit=2", nil))
	lastPage := harness.Decode[contract.RelationshipPage](client.Send("GET", "/relationships?limit=2&cursor="+*firstPage.NextCursor, nil))

	require.Equal(t, []uuid.UUID{first.ID, third.ID, second.ID}, []uuid.UUID{firstPage.Items[0].ID, firstPage.Items[1].ID, lastPage.Items[0].ID})
	require.Nil(t, lastPage.NextCursor)
}

func TestDeletingARelationshipDeletesItsContent(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)

	relationship.Send("DELETE", relationship.Path, nil).RequireSuccess()

	for _, tableName := range []string{"sessions", "messages", "readings", "memory_entries"} {
		require.Empty(t, server.DumpTable(tableName), tableName)
	}
}

func TestAnotherUsersRelationshipIsNotFound(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()

	relationship.Client = server.CreateFreeUser()

	relationship.SendMessage(nil).RequireError(404, "not_found")
}

func TestAnAccountHasAtMostOneHundredRelationships(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	for range 100 {
		client.CreateRelationship()
	}

	postRelationship(client, "سعد", "friend", "").RequireError(409, "relationship_limit_reached")
}
