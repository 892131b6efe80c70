// Package casefile runs the JSON case files against the rules package. The
// app's test suite reads the same files, which keeps both implementations equal.
package casefile

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"reflect"
	"slices"
)

// Result is the outcome of one case.
type Result struct {
	FileName string
	CaseID   string
	// Mismatch is nil when the case passed.
	Mismatch error
}

// testCase is one entry of a case file.
type testCase interface {
	getID() string
	verify() error
}

// caseHeader holds the field that every case has.
type caseHeader struct {
	ID string `json:"id"`
}

func (header caseHeader) getID() string { return header.ID }

// RunDirectory runs whichever case files exist in directory.
func RunDirectory(directory fs.FS) ([]Result, error) {
	eventResults, eventErr := runFile[eventLogCase](directory, "event-logs.json")
	rallyResults, rallyErr := runFile[rallyLogCase](directory, "rally-logs.json")
	poolResults, poolErr := runFile[poolTableCase](directory, "pool-tables.json")
	return slices.Concat(eventResults, rallyResults, poolResults), errors.Join(eventErr, rallyErr, poolErr)
}

func runFile[Case testCase](directory fs.FS, fileName string) ([]Result, error) {
	content, err := fs.ReadFile(directory, fileName)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", fileName, err)
	}
	var cases []Case
	if err := json.Unmarshal(content, &cases); err != nil {
		return nil, fmt.Errorf("parse %s: %w", fileName, err)
	}
	results := make([]Result, len(cases))
	for index, entry := range cases {
		results[index] = Result{FileName: fileName, CaseID: entry.getID(), Mismatch: entry.verify()}
	}
	return results, nil
}

// fields is a JSON object.
type fields map[string]any

// compareFields compares the keys that expected holds. actual goes through JSON
// first, so that both sides have the same Go types.
func compareFields(expected, actual fields) error {
	encoded, err := json.Marshal(actual)
	if err != nil {
		return fmt.Errorf("encode actual values: %w", err)
	}
	var decoded fields
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		return fmt.Errorf("decode actual values: %w", err)
	}
	if len(expected) == 0 {
		return errors.New("the case has no expected value")
	}
	var mismatches []error
	for name, expectedValue := range expected {
		if actualValue, exists := decoded[name]; !exists || !reflect.DeepEqual(expectedValue, actualValue) {
			mismatches = append(mismatches, fmt.Errorf("%s: expected %v, actual %v", name, expectedValue, actualValue))
		}
	}
	return errors.Join(mismatches...)
}
