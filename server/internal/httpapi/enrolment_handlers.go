package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) ListEnrolments(ctx context.Context, request api.ListEnrolmentsRequestObject) (api.ListEnrolmentsResponseObject, error) {
	enrolments, err := h.service.ListEnrolments(ctx, getUserID(ctx), request.TournamentID)
	return api.ListEnrolments200JSONResponse(enrolments), err
}

func (h *handlers) AddOrganizerTeams(ctx context.Context, request api.AddOrganizerTeamsRequestObject) (api.AddOrganizerTeamsResponseObject, error) {
	enrolments, err := h.service.AddOrganizerTeams(ctx, getUserID(ctx), request.TournamentID, request.Body.Names)
	return api.AddOrganizerTeams201JSONResponse(enrolments), err
}

func (h *handlers) CheckEligibility(ctx context.Context, request api.CheckEligibilityRequestObject) (api.CheckEligibilityResponseObject, error) {
	eligibility, err := h.service.CheckEligibility(ctx, getUserID(ctx), *request.Body)
	return api.CheckEligibility200JSONResponse(eligibility), err
}

func (h *handlers) CreateEnrolment(ctx context.Context, request api.CreateEnrolmentRequestObject) (api.CreateEnrolmentResponseObject, error) {
	enrolment, err := h.service.CreateEnrolment(ctx, getUserID(ctx), *request.Body)
	return api.CreateEnrolment201JSONResponse(enrolment), err
}

func (h *handlers) UpdateEnrolmentPlayers(ctx context.Context, request api.UpdateEnrolmentPlayersRequestObject) (api.UpdateEnrolmentPlayersResponseObject, error) {
	enrolment, err := h.service.UpdateEnrolmentPlayers(ctx, getUserID(ctx), request.EnrolmentID, request.Body.MemberIds)
	return api.UpdateEnrolmentPlayers200JSONResponse(enrolment), err
}

func (h *handlers) ApproveEnrolment(ctx context.Context, request api.ApproveEnrolmentRequestObject) (api.ApproveEnrolmentResponseObject, error) {
	enrolment, err := h.service.ApproveEnrolment(ctx, getUserID(ctx), request.EnrolmentID)
	return api.ApproveEnrolment200JSONResponse(enrolment), err
}

func (h *handlers) WithdrawEnrolment(ctx context.Context, request api.WithdrawEnrolmentRequestObject) (api.WithdrawEnrolmentResponseObject, error) {
	return api.WithdrawEnrolment204Response{}, h.service.WithdrawEnrolment(ctx, getUserID(ctx), request.EnrolmentID)
}
