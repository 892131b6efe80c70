package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) ListTeams(ctx context.Context, _ api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	teams, err := h.service.ListTeams(ctx, getUserID(ctx))
	return api.ListTeams200JSONResponse(teams), err
}

func (h *handlers) CreateTeam(ctx context.Context, request api.CreateTeamRequestObject) (api.CreateTeamResponseObject, error) {
	team, err := h.service.CreateTeam(ctx, getUserID(ctx), *request.Body)
	return api.CreateTeam201JSONResponse(team), err
}

func (h *handlers) GetTeam(ctx context.Context, request api.GetTeamRequestObject) (api.GetTeamResponseObject, error) {
	team, err := h.service.GetTeam(ctx, getUserID(ctx), request.TeamID)
	return api.GetTeam200JSONResponse(team), err
}

func (h *handlers) UpdateTeam(ctx context.Context, request api.UpdateTeamRequestObject) (api.UpdateTeamResponseObject, error) {
	team, err := h.service.UpdateTeam(ctx, getUserID(ctx), request.TeamID, *request.Body)
	return api.UpdateTeam200JSONResponse(team), err
}

func (h *handlers) DeleteTeam(ctx context.Context, request api.DeleteTeamRequestObject) (api.DeleteTeamResponseObject, error) {
	return api.DeleteTeam204Response{}, h.service.DeleteTeam(ctx, getUserID(ctx), request.TeamID)
}

func (h *handlers) AddGuest(ctx context.Context, request api.AddGuestRequestObject) (api.AddGuestResponseObject, error) {
	team, err := h.service.AddGuest(ctx, getUserID(ctx), request.TeamID, *request.Body)
	return api.AddGuest201JSONResponse(team), err
}

func (h *handlers) UpdateGuest(ctx context.Context, request api.UpdateGuestRequestObject) (api.UpdateGuestResponseObject, error) {
	team, err := h.service.UpdateGuest(ctx, getUserID(ctx), request.TeamID, request.MemberID, *request.Body)
	return api.UpdateGuest200JSONResponse(team), err
}

func (h *handlers) UpdateMemberRole(ctx context.Context, request api.UpdateMemberRoleRequestObject) (api.UpdateMemberRoleResponseObject, error) {
	team, err := h.service.UpdateMemberRole(ctx, getUserID(ctx), request.TeamID, request.MemberID, request.Body.Role)
	return api.UpdateMemberRole200JSONResponse(team), err
}

func (h *handlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.service.RemoveMember(ctx, getUserID(ctx), request.TeamID, request.MemberID)
}

func (h *handlers) TransferCaptaincy(ctx context.Context, request api.TransferCaptaincyRequestObject) (api.TransferCaptaincyResponseObject, error) {
	team, err := h.service.TransferCaptaincy(ctx, getUserID(ctx), request.TeamID, request.Body.MemberID)
	return api.TransferCaptaincy200JSONResponse(team), err
}

func (h *handlers) GetTeamInvite(ctx context.Context, request api.GetTeamInviteRequestObject) (api.GetTeamInviteResponseObject, error) {
	invite, err := h.service.GetTeamInvite(ctx, getUserID(ctx), request.TeamID)
	return api.GetTeamInvite200JSONResponse(invite), err
}

func (h *handlers) RegenerateTeamInvite(ctx context.Context, request api.RegenerateTeamInviteRequestObject) (api.RegenerateTeamInviteResponseObject, error) {
	invite, err := h.service.RegenerateTeamInvite(ctx, getUserID(ctx), request.TeamID)
	return api.RegenerateTeamInvite200JSONResponse(invite), err
}

func (h *handlers) PreviewTeamInvite(ctx context.Context, request api.PreviewTeamInviteRequestObject) (api.PreviewTeamInviteResponseObject, error) {
	preview, err := h.service.PreviewTeamInvite(ctx, getUserID(ctx), request.Code)
	return api.PreviewTeamInvite200JSONResponse(preview), err
}

func (h *handlers) AcceptTeamInvite(ctx context.Context, request api.AcceptTeamInviteRequestObject) (api.AcceptTeamInviteResponseObject, error) {
	team, err := h.service.AcceptTeamInvite(ctx, getUserID(ctx), request.Code)
	return api.AcceptTeamInvite200JSONResponse(team), err
}
