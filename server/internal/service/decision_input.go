package service

import (
	"strings"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

const (
	minReasonLength = 10
	maxReasonLength = 500
)

// cleanDecisionReason returns nil for a blank reason, unless the action needs one.
func cleanDecisionReason(input api.DecisionInput) (*string, error) {
	reason := ""
	if input.Reason != nil {
		reason = *input.Reason
	}
	isRequired := input.Action == api.DecisionActionDispute || input.Action == api.DecisionActionCorrect
	if !isRequired && strings.TrimSpace(reason) == "" {
		return nil, nil
	}
	var v validator
	reason = v.cleanText("reason", reason, minReasonLength, maxReasonLength)
	return &reason, v.getError()
}

// buildDecidedResult returns the result that input, whose action is not dispute, makes final.
func buildDecidedResult(match database.Match, input api.DecisionInput) (rules.Result, error) {
	if input.Action == api.DecisionActionConfirm || input.Action == api.DecisionActionFinalise {
		return getResult(match), nil
	}
	if input.ResultType != nil && *input.ResultType != api.ResultTypePlayed {
		return buildConcededResult(match, input)
	}
	if input.SetScores != nil {
		return convertScoreError(rules.BuildPlayedResult(match.Rules, *input.SetScores))
	}
	if input.Action == api.DecisionActionResolve {
		// There is no score to uphold if the scorer undid the winning point before the dispute.
		if upheld, err := rules.BuildPlayedResult(match.Rules, match.SetScores); err == nil {
			return upheld, nil
		}
	}
	return rules.Result{}, NewFieldError("setScores", api.FieldErrorCodeRequired)
}

func buildConcededResult(match database.Match, input api.DecisionInput) (rules.Result, error) {
	if input.ConcedingSide == nil {
		return rules.Result{}, NewFieldError("concedingSide", api.FieldErrorCodeRequired)
	}
	// The opposite of "both" is SideNone.
	winnerSide := rules.Side(*input.ConcedingSide).Opposite()
	if *input.ResultType == api.ResultTypeForfeit {
		return rules.BuildForfeitResult(match.Rules, winnerSide), nil
	}
	if winnerSide == rules.SideNone {
		return rules.Result{}, NewFieldError("concedingSide", api.FieldErrorCodeInvalid)
	}
	setScores := match.SetScores
	if input.SetScores != nil {
		setScores = *input.SetScores
	}
	return convertScoreError(rules.BuildRetiredResult(match.Rules, setScores, winnerSide))
}

func convertScoreError(result rules.Result, err error) (rules.Result, error) {
	if err == nil {
		return result, nil
	}
	refusal := NewFieldError("setScores", api.FieldErrorCodeIllegalScore)
	refusal.Response.Message = err.Error()
	return result, refusal
}
