package service

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"log/slog"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/logo"
)

// logoConversions bounds the process's memory: a decoded 25-megapixel image takes 100 MB or more.
var logoConversions = semaphore.NewWeighted(2)

// UploadTeamLogo stores content, re-encoded, as the team's logo.
func (s *Service) UploadTeamLogo(ctx context.Context, userID, teamID uuid.UUID, content []byte) (api.Team, error) {
	if _, err := getCaptainedTeam(ctx, s.queries, userID, teamID); err != nil {
		return api.Team{}, err
	}
	converted, err := convertLogo(ctx, content)
	if err != nil {
		return api.Team{}, err
	}
	logoName := uuid.NewString() + ".png"
	if err := s.fileStore.Save(ctx, logoName, converted); err != nil {
		return api.Team{}, err
	}
	team, err := s.setTeamLogo(ctx, userID, teamID, &logoName)
	if err != nil {
		s.deleteLogoFile(ctx, logoName)
	}
	return team, err
}

// DeleteTeamLogo removes the team's logo.
func (s *Service) DeleteTeamLogo(ctx context.Context, userID, teamID uuid.UUID) (api.Team, error) {
	return s.setTeamLogo(ctx, userID, teamID, nil)
}

// OpenLogo returns a stored logo. Its random name is known only to users who can see the team.
func (s *Service) OpenLogo(ctx context.Context, logoName string) (io.ReadCloser, error) {
	file, err := s.fileStore.Open(ctx, logoName)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, NewError(api.ErrorCodeNotFound, "no logo has this logoName")
	}
	return file, err
}

func (s *Service) setTeamLogo(ctx context.Context, userID, teamID uuid.UUID, logoName *string) (api.Team, error) {
	return s.editTeam(ctx, userID, teamID, func(tx *transaction, team lockedTeam) error {
		team.publishChange(tx)
		return replaceLogo(ctx, tx, team.Team, logoName)
	})
}

func replaceLogo(ctx context.Context, tx *transaction, team database.Team, logoName *string) error {
	if team.LogoName != nil {
		tx.runAfterCommit(func() { tx.service.deleteLogoFile(ctx, *team.LogoName) })
	}
	return tx.UpdateTeamLogo(ctx, database.UpdateTeamLogoParams{ID: team.ID, LogoName: logoName})
}

// deleteLogoFile only logs a failure, which leaves an unreferenced file and a correct database.
func (s *Service) deleteLogoFile(ctx context.Context, logoName string) {
	if err := s.fileStore.Delete(context.WithoutCancel(ctx), logoName); err != nil {
		slog.ErrorContext(ctx, "delete logo file", "error", err)
	}
}

func convertLogo(ctx context.Context, content []byte) ([]byte, error) {
	if err := logoConversions.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer logoConversions.Release(1)

	converted, err := logo.Convert(content)
	switch {
	case errors.Is(err, logo.ErrInvalidImage):
		return nil, NewFieldError("logo", api.FieldErrorCodeNotAnImage)
	case errors.Is(err, logo.ErrTooManyBytes), errors.Is(err, logo.ErrTooManyPixels):
		return nil, NewFieldError("logo", api.FieldErrorCodeImageTooLarge)
	default:
		return converted, err
	}
}
