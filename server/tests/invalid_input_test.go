package tests

import (
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/tests/harness"
)

func hasBody(operation harness.Operation) bool {
	return operation.RequestBody != nil
}

func requireClientError(t *testing.T, response harness.Response, input string) {
	t.Helper()
	require.Equal(t, 4, response.Status/100, "%s: status %d: %s", input, response.Status, response.Body)
}

func TestAnInvalidBodyGetsAClientError(t *testing.T) {
	forEachOperation(t, hasBody, func(t *testing.T, _ *harness.Server, account harness.Account, operation harness.Operation) {
		path, validBody := account.BuildCall(operation)
		for _, contentType := range []string{"application/json", "application/octet-stream", "text/plain"} {
			for _, content := range []string{"", "{", "null", "[]", "\x00", `{"unknown":1}`, strings.Repeat("[", 100_000)} {
				request := account.BuildRequest(t.Context(), operation.Method, path, []byte(content))
				request.Header.Set("Content-Type", contentType)
				requireClientError(t, account.SendRequest(request), fmt.Sprintf("%s %.20q", contentType, content))
			}
		}

		validFields, _ := validBody.(harness.Object)
		for fieldName := range validFields {
			for _, value := range []any{"a\x00b", strings.Repeat("x", 30_000), 1e300, nil} {
				body := maps.Clone(validFields)
				body[fieldName] = value
				requireClientError(t, account.Send(operation.Method, path, body), fmt.Sprintf("%s %.20q", fieldName, fmt.Sprint(value)))
			}
		}
	})
}

func TestAnInvalidParameterGetsAClientError(t *testing.T) {
	account := harness.StartServer(t).CreateAccount()
	for _, operation := range harness.ListOperations(t) {
		var paths []string
		if strings.Contains(operation.Path, "{") {
			paths = append(paths, harness.PathParameterPattern.ReplaceAllString(operation.Path, "a%00%ff"))
		}
		if operation.Parameters.GetByInAndName("query", "cursor") != nil {
			path, _ := account.BuildCall(operation)
			path, _, _ = strings.Cut(path, "?")
			paths = append(paths, path+"?cursor=%00", path+"?limit=0", path+"?limit=101")
		}
		for _, path := range paths {
			requireClientError(t, account.Send(operation.Method, path, nil), path)
		}
	}
}
