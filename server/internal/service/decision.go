package service

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// decisionRequest is a decision with the locked rows that it is checked against.
type decisionRequest struct {
	api.DecisionInput
	userID     uuid.UUID
	tournament database.Tournament
	match      database.Match
	captains   database.GetMatchCaptainsRow
}

// statusesByAction lists the match statuses in which each action is open.
var statusesByAction = map[api.DecisionAction][]api.MatchStatus{
	api.DecisionActionConfirm:  {api.MatchStatusAwaitingConfirmation},
	api.DecisionActionFinalise: {api.MatchStatusAwaitingConfirmation},
	// Live is included so that a scorer cannot block a dispute by undoing the last set_end.
	api.DecisionActionDispute: {api.MatchStatusAwaitingConfirmation, api.MatchStatusLive},
	api.DecisionActionResolve: {api.MatchStatusDisputed},
	api.DecisionActionEnter:   {api.MatchStatusScheduled, api.MatchStatusLive, api.MatchStatusAwaitingConfirmation, api.MatchStatusDisputed},
	api.DecisionActionCorrect: {api.MatchStatusFinal},
}

// DecideResult confirms, disputes or sets a match's result, and records that in its history.
func (s *Service) DecideResult(ctx context.Context, userID, matchID uuid.UUID, input api.DecisionInput) (api.Match, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (_ api.Match, err error) {
		request := decisionRequest{DecisionInput: input, userID: userID}
		if request.tournament, request.match, err = lockAccessibleMatch(ctx, tx, userID, matchID); err != nil {
			return api.Match{}, err
		}
		if request.captains, err = tx.GetMatchCaptains(ctx, matchID); err != nil {
			return api.Match{}, err
		}
		if err := request.authorise(ctx, tx); err != nil {
			return api.Match{}, err
		}
		if err := request.checkState(); err != nil {
			return api.Match{}, err
		}
		if err := request.store(ctx, tx); err != nil {
			return api.Match{}, err
		}
		match, err := publishMatch(ctx, tx, matchID)
		if err != nil {
			return api.Match{}, err
		}
		request.notify(tx, match)
		return match, nil
	})
}

func (request decisionRequest) authorise(ctx context.Context, tx *transaction) error {
	isCaptain := getCaptainSide(request.captains, request.userID) != nil
	switch request.Action {
	case api.DecisionActionDispute:
		if !isCaptain {
			return NewError(api.ErrorCodeForbidden, "the user captains neither team of the match")
		}
		return nil
	case api.DecisionActionConfirm:
		roles, err := tx.GetMatchRoles(ctx, database.GetMatchRolesParams{ID: request.match.ID, UserID: request.userID})
		if err != nil {
			return err
		}
		// Only an awaiting result has a confirmer. Whoever might have been it is told of the status instead.
		isLate := request.match.Status != api.MatchStatusAwaitingConfirmation && (isCaptain || roles.IsOrganizer)
		if !roles.IsConfirmer && !isLate {
			return NewError(api.ErrorCodeForbidden, "the user is not the confirmer of the result")
		}
		return nil
	default:
		return requireOrganizer(request.tournament, request.userID)
	}
}

func (request decisionRequest) checkState() error {
	match := request.match
	if err := requireTournamentStatus(request.tournament, api.TournamentStatusRunning, api.TournamentStatusFinished); err != nil {
		return err
	}
	if err := requireMatchStatus(match, statusesByAction[request.Action]...); err != nil {
		return err
	}
	acceptsScore := request.Action == api.DecisionActionConfirm || request.Action == api.DecisionActionFinalise
	switch {
	case request.Action == api.DecisionActionDispute && match.EndedAt == nil:
		return NewError(api.ErrorCodeMatchStatusConflict, "the match has not ended yet")
	case acceptsScore && request.ExpectedMatchVersion == nil:
		return NewFieldError("expectedMatchVersion", api.FieldErrorCodeRequired)
	case acceptsScore && *request.ExpectedMatchVersion != match.MatchVersion:
		return NewError(api.ErrorCodeMatchVersionConflict, "matchVersion is %d, not %d", match.MatchVersion, *request.ExpectedMatchVersion)
	default:
		return requireKnownTeams(match)
	}
}

func (request decisionRequest) store(ctx context.Context, tx *transaction) error {
	reason, err := cleanDecisionReason(request.DecisionInput)
	if err != nil {
		return err
	}
	match := request.match
	if request.Action == api.DecisionActionDispute {
		match.Status, match.Play = api.MatchStatusDisputed, nil
	} else {
		result, err := buildDecidedResult(match, request.DecisionInput)
		if err != nil {
			return err
		}
		applyFinalResult(&match, result, tx.now)
	}
	decision := buildDecisionRow(match, request.Action, tx.now)
	decision.AuthorID, decision.AuthorSide, decision.Reason = &request.userID, getCaptainSide(request.captains, request.userID), reason
	if err := saveDecisions(ctx, tx, []database.Match{match}, []database.InsertDecisionsParams{decision}); err != nil {
		return err
	}
	return progressTournament(ctx, tx, request.tournament)
}

func (request decisionRequest) notify(tx *transaction, decided api.Match) {
	var message NotificationMessage
	switch {
	case request.Action == api.DecisionActionDispute:
		message = NotificationMessage{
			Kind: NotificationDisputeRaised, Title: "A result is disputed",
			Body: fmt.Sprintf("A captain disputes %s at %s. It counts once the organizer has decided.", formatResult(decided), decided.TournamentName),
		}
	case request.match.Status == api.MatchStatusDisputed:
		message = NotificationMessage{
			Kind: NotificationDisputeDecided, Title: "The dispute is decided",
			Body: fmt.Sprintf("The final result at %s is %s.", decided.TournamentName, formatResult(decided)),
		}
	default:
		return
	}
	userIDs := collectIDs(request.tournament.OrganizerID, request.captains.HomeCaptainID, request.captains.AwayCaptainID)
	tx.notifyUsers(slices.DeleteFunc(userIDs, func(userID uuid.UUID) bool { return userID == request.userID }), message)
}

// getCaptainSide returns the side that userID captains, or nil.
func getCaptainSide(captains database.GetMatchCaptainsRow, userID uuid.UUID) *api.Side {
	switch {
	case isSameID(captains.HomeCaptainID, userID):
		return new(api.SideHome)
	case isSameID(captains.AwayCaptainID, userID):
		return new(api.SideAway)
	default:
		return nil
	}
}

// buildDecisionRow returns a history entry, without an author, for match as the decision leaves it.
func buildDecisionRow(match database.Match, action api.DecisionAction, now time.Time) database.InsertDecisionsParams {
	return database.InsertDecisionsParams{MatchID: match.ID, Action: action, SetScores: match.SetScores, ResultType: match.ResultType, DecidedAt: now}
}

// saveDecisions stores changed matches and the history entries that explain them.
func saveDecisions(ctx context.Context, tx *transaction, matches []database.Match, decisions []database.InsertDecisionsParams) error {
	if len(matches) == 0 {
		return nil
	}
	if err := saveMatches(ctx, tx, matches...); err != nil {
		return err
	}
	_, err := tx.InsertDecisions(ctx, decisions)
	return err
}
