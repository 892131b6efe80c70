package service

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

const (
	sessionIdleLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval keeps most requests from writing to their session's row.
	sessionRenewalInterval = time.Hour
)

// Identity is who sent a request.
type Identity struct {
	UserID     uuid.UUID
	SessionID  uuid.UUID
	HasProfile bool
}

// Authenticate resolves a session token.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	now := s.now()
	session, err := s.queries.GetSessionByToken(ctx, database.GetSessionByTokenParams{
		TokenHash: hashSecret(token), UsedSince: now.Add(-sessionIdleLifetime),
	})
	if err != nil {
		return Identity{}, replaceNoRows(err, NewError(api.ErrorCodeUnauthorized, "the bearer token is missing, revoked or expired"))
	}
	if now.Sub(session.LastUsedAt) > sessionRenewalInterval {
		if err := s.queries.RenewSession(ctx, database.RenewSessionParams{ID: session.ID, LastUsedAt: now}); err != nil {
			return Identity{}, err
		}
	}
	return Identity{UserID: session.UserID, SessionID: session.ID, HasProfile: session.HasProfile}, nil
}

// SignOut revokes the session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.queries.DeleteSession(ctx, sessionID); err != nil {
		return err
	}
	s.broadcaster.CloseSession(sessionID)
	return nil
}

// ListRevokedSessions returns those of sessionIDs that have ended.
func (s *Service) ListRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	return s.queries.ListMissingSessionIDs(ctx, sessionIDs)
}

func createSession(ctx context.Context, tx *transaction, email string) (*api.Session, error) {
	user, err := tx.CreateOrGetUser(ctx, email)
	if err != nil {
		return nil, err
	}
	token := rand.Text()
	err = tx.InsertSession(ctx, database.InsertSessionParams{UserID: user.ID, TokenHash: hashSecret(token), LastUsedAt: tx.now})
	return &api.Session{Token: token, Account: buildAccount(user)}, err
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
