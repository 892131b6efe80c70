package service

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sideout/api"
	"sideout/internal/database"
)

const maxPushTokenLength = 500

// GetAccount returns the user's own account.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (api.Account, error) {
	user, err := s.queries.GetUser(ctx, userID)
	return buildAccount(user), err
}

// UpdateProfile sets the user's personal details.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, profile api.Profile) (api.Account, error) {
	var v validator
	displayName := v.cleanName("displayName", profile.DisplayName)
	v.checkBirthDate("birthDate", profile.BirthDate.Time, s.now())
	if err := v.getError(); err != nil {
		return api.Account{}, err
	}
	user, err := s.queries.UpdateUserProfile(ctx, database.UpdateUserProfileParams{
		ID: userID, DisplayName: &displayName, BirthDate: &profile.BirthDate.Time, Gender: &profile.Gender,
	})
	return buildAccount(user), err
}

// UpdateNotificationPreferences sets which notifications the user receives.
func (s *Service) UpdateNotificationPreferences(ctx context.Context, userID uuid.UUID, preferences api.NotificationPreferences) (api.Account, error) {
	user, err := s.queries.UpdateUserNotificationPreferences(ctx, database.UpdateUserNotificationPreferencesParams{
		ID:             userID,
		NotifyResults:  preferences.Results,
		NotifySchedule: preferences.Schedule,
		NotifyScoring:  preferences.Scoring,
		NotifyByEmail:  preferences.Email,
	})
	return buildAccount(user), err
}

// RegisterPushToken stores the push token of the user's device.
func (s *Service) RegisterPushToken(ctx context.Context, userID uuid.UUID, token string) error {
	var v validator
	token = v.cleanLine("token", token, maxPushTokenLength)
	if err := v.getError(); err != nil {
		return err
	}
	if err := s.queries.UpdateUserPushToken(ctx, database.UpdateUserPushTokenParams{ID: userID, PushToken: &token}); err != nil {
		return err
	}
	if err := s.pushGateway.Register(ctx, userID, token); err != nil {
		slog.WarnContext(ctx, "register a push token", "error", err)
	}
	return nil
}

func lockUser(ctx context.Context, tx *transaction, userID uuid.UUID) (database.User, error) {
	user, err := tx.LockUser(ctx, userID)
	return user, replaceNoRows(err, NewError(api.ErrorCodeUnauthorized, "the account is deleted"))
}

func buildAccount(user database.User) api.Account {
	account := api.Account{
		ID:    user.ID,
		Email: user.Email,
		NotificationPreferences: api.NotificationPreferences{
			Results:  user.NotifyResults,
			Schedule: user.NotifySchedule,
			Scoring:  user.NotifyScoring,
			Email:    user.NotifyByEmail,
		},
	}
	if user.DisplayName != nil {
		account.Profile = &api.Profile{
			DisplayName: *user.DisplayName,
			BirthDate:   types.Date{Time: *user.BirthDate},
			Gender:      *user.Gender,
		}
	}
	return account
}
