package harness

import (
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// QueryStrings runs a statement in the test's schema and returns its one text column.
func (s *Server) QueryStrings(statement string, arguments ...any) []string {
	connection, err := pgx.Connect(s.t.Context(), s.Storage.DatabaseURL)
	require.NoError(s.t, err)
	defer connection.Close(s.t.Context())
	rows, err := connection.Query(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)
	return values
}

// DumpTable returns each row of tableName as text, with binary columns in hexadecimal.
func (s *Server) DumpTable(tableName string) []string {
	return s.QueryStrings("SELECT table_row::text FROM " + pgx.Identifier{tableName}.Sanitize() + " table_row")
}

// DumpDatabase returns the rows of every table by table name.
func (s *Server) DumpDatabase() map[string][]string {
	rowsByTable := map[string][]string{}
	for _, tableName := range s.QueryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = current_schema()") {
		rowsByTable[tableName] = s.DumpTable(tableName)
	}
	return rowsByTable
}
