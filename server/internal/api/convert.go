package api

import "lammah/internal/model"

// omitZero returns nil for the zero value, which omits an optional property.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// getOrZero returns the zero value for an omitted property.
func getOrZero[Value any](pointer *Value) (value Value) {
	if pointer == nil {
		return value
	}
	return *pointer
}

// convertAll never returns nil, so an empty list is encoded as [].
func convertAll[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

func convertOptional[Source, Target any](source *Source, convert func(Source) Target) *Target {
	if source == nil {
		return nil
	}
	return new(convert(*source))
}

func toPageRequest(cursor *string, limit *int) model.PageRequest {
	return model.PageRequest{Cursor: getOrZero(cursor), Limit: getOrZero(limit)}
}
