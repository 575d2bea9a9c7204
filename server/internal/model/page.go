package model

// PageRequest selects one page of a list. The zero value is the first page at the default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is empty on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor string
}
