// Command cases runs the JSON case files of a directory against the Go rules.
package main

import (
	"errors"
	"fmt"
	"os"

	"sideout/internal/rules/casefile"
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: cases DIRECTORY")
	}
	directory := arguments[0]
	results, err := casefile.RunDirectory(os.DirFS(directory))
	if err != nil {
		return err
	}
	if len(results) == 0 {
		return fmt.Errorf("no case found in %s", directory)
	}
	failureCount := 0
	for _, result := range results {
		if result.Mismatch != nil {
			failureCount++
			fmt.Printf("FAIL %s %s\n%v\n", result.FileName, result.CaseID, result.Mismatch)
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d cases failed", failureCount, len(results))
	}
	fmt.Printf("Go: all %d cases passed\n", len(results))
	return nil
}
