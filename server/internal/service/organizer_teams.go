package service

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/cases"

	"sideout/api"
	"sideout/internal/database"
)

const teamNamesField = "names"

var (
	lineBreakPattern  = regexp.MustCompile(`[\r\n\x{2028}\x{2029}]`)
	listMarkerPattern = regexp.MustCompile(`^\s*(\d+[.)]|[-*•–])\s+`)
	// Spreadsheets and chat apps add byte order marks, zero-width spaces and word joiners to copied text.
	invisibleCharacterRemover = strings.NewReplacer("\ufeff", "", "\u200b", "", "\u2060", "")
)

// AddOrganizerTeams confirms one team for each line of text, or none. It returns the new enrolments.
func (s *Service) AddOrganizerTeams(ctx context.Context, userID, tournamentID uuid.UUID, text string) ([]api.Enrolment, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) ([]api.Enrolment, error) {
		tournament, err := lockOrganizedTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return nil, err
		}
		if !isBeforeSchedule(tournament) {
			return nil, newEnrolmentClosedError(tournament)
		}
		if err := requireOpenSpot(tournament); err != nil {
			return nil, err
		}
		earlierEnrolments, err := loadEnrolments(ctx, tx.Queries, userID, tournament)
		if err != nil {
			return nil, err
		}
		names, err := cleanTeamNames(splitTeamList(text), earlierEnrolments, tournament.Capacity-tournament.ConfirmedCount)
		if err != nil {
			return nil, err
		}
		err = tx.InsertOrganizerTeams(ctx, database.InsertOrganizerTeamsParams{
			TournamentID: tournamentID, Names: names, Discipline: tournament.Discipline,
		})
		if err != nil {
			return nil, err
		}
		enrolments, err := loadEnrolments(ctx, tx.Queries, userID, tournament)
		if err != nil {
			return nil, err
		}
		tx.publishTournamentChange(tournamentID)
		return enrolments[len(earlierEnrolments):], nil
	})
}

// splitTeamList returns the lines that are not blank. It removes bullets or numbering only when
// several lines all have them, so that a name such as "1. VC Wiesbaden" stays whole.
func splitTeamList(text string) []string {
	lines := slices.DeleteFunc(lineBreakPattern.Split(invisibleCharacterRemover.Replace(text), -1), func(line string) bool {
		return !strings.ContainsFunc(line, isVisibleCharacter)
	})
	hasPlainLine := slices.ContainsFunc(lines, func(line string) bool { return !listMarkerPattern.MatchString(line) })
	if len(lines) > 1 && !hasPlainLine {
		for index, line := range lines {
			lines[index] = listMarkerPattern.ReplaceAllString(line, "")
		}
	}
	return lines
}

// cleanTeamNames names each line at fault in the error's fields. Duplicates are compared without case.
func cleanTeamNames(lines []string, enrolments []api.Enrolment, openSpotCount int) ([]string, error) {
	if len(lines) == 0 {
		return nil, NewFieldError(teamNamesField, api.FieldErrorCodeRequired)
	}
	if len(lines) > openSpotCount {
		return nil, NewValidationError(api.FieldError{Name: teamNamesField, Code: api.FieldErrorCodeTooMany, Limit: &openSpotCount})
	}
	caseFolder := cases.Fold()
	isNameTaken := make(map[string]bool)
	for _, enrolment := range enrolments {
		isNameTaken[caseFolder.String(enrolment.Team.Name)] = true
	}

	var v validator
	names := make([]string, len(lines))
	for index, line := range lines {
		var lineValidator validator
		names[index] = lineValidator.cleanName(teamNamesField, line)
		foldedName := caseFolder.String(names[index])
		if isNameTaken[foldedName] {
			lineValidator.addError(teamNamesField, api.FieldErrorCodeDuplicate)
		}
		isNameTaken[foldedName] = true
		for _, field := range lineValidator.fields {
			field.Value = &names[index]
			v.fields = append(v.fields, field)
		}
	}
	return names, v.getError()
}
