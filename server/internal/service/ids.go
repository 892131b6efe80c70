package service

import (
	"slices"

	"github.com/google/uuid"
)

func isSameID(optionalID *uuid.UUID, id uuid.UUID) bool {
	return optionalID != nil && *optionalID == id
}

// areEqualIDs treats two nil ids as equal.
func areEqualIDs(left, right *uuid.UUID) bool {
	if right == nil {
		return left == nil
	}
	return isSameID(left, *right)
}

// collectIDs returns the ids that are not nil.
func collectIDs(optionalIDs ...*uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range optionalIDs {
		if id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}

// hasSameIDs ignores order.
func hasSameIDs(first, second []uuid.UUID) bool {
	isMissingFromFirst := func(id uuid.UUID) bool { return !slices.Contains(first, id) }
	return len(first) == len(second) && !slices.ContainsFunc(second, isMissingFromFirst)
}

func hasDuplicateIDs(ids []uuid.UUID) bool {
	for index, id := range ids {
		if slices.Contains(ids[:index], id) {
			return true
		}
	}
	return false
}
