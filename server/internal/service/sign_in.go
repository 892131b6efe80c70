package service

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"sideout/api"
	"sideout/internal/database"
)

const (
	signInCodeLifetime      = 10 * time.Minute
	maxSignInFailures       = 5
	signInLockoutDuration   = 15 * time.Minute
	signInFailureRetention  = 24 * time.Hour
	codeRequestWindow       = 15 * time.Minute
	maxCodeRequestsPerEmail = 5
	maxCodeRequestsPerIP    = 500
	maxEmailLength          = 254
)

const signInMailBody = `Your Sideout code is %s.

It works once, for the next 10 minutes. If you did not ask for it, you can ignore this e-mail.
`

// RequestSignInCode e-mails a new code to the address, whether or not it has an account.
func (s *Service) RequestSignInCode(ctx context.Context, ipAddress string, request api.SignInCodeRequest) error {
	email, err := normaliseEmail(request.Email)
	if err != nil {
		return err
	}
	code, err := generateSignInCode()
	if err != nil {
		return err
	}
	err = s.runTransaction(ctx, func(tx *transaction) error {
		if err := recordCodeRequest(ctx, tx, email, ipAddress); err != nil {
			return err
		}
		return tx.ReplaceSignInCode(ctx, database.ReplaceSignInCodeParams{
			Email: email, CodeHash: hashSecret(email + code), ExpiresAt: tx.now.Add(signInCodeLifetime),
		})
	})
	if err != nil {
		return err
	}
	if err := s.mailer.Send(ctx, email, code+" is your Sideout code", fmt.Sprintf(signInMailBody, code)); err != nil {
		slog.ErrorContext(ctx, "send a sign-in code", "error", err)
		return NewError(api.ErrorCodeMailUnavailable, "the SMTP server did not accept the message")
	}
	return nil
}

// VerifySignInCode exchanges a code for a session, and creates the account on first use.
func (s *Service) VerifySignInCode(ctx context.Context, request api.SignInRequest) (api.Session, error) {
	email, err := normaliseEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	codeHash := hashSecret(email + strings.Join(strings.Fields(request.Code), ""))
	invalidCodeError := NewError(api.ErrorCodeInvalidSignInCode, "code is wrong or has expired")

	// A wrong code gives a nil session and no error, so that its failure count is committed.
	session, err := runTransactionWithResult(ctx, s, func(tx *transaction) (*api.Session, error) {
		storedCode, err := tx.LockSignInCode(ctx, email)
		if err != nil {
			return nil, replaceNoRows(err, invalidCodeError)
		}
		if err := checkLockout(storedCode, tx.now); err != nil {
			return nil, err
		}
		if subtle.ConstantTimeCompare(storedCode.CodeHash, codeHash) != 1 || !tx.now.Before(storedCode.ExpiresAt) {
			return nil, recordSignInFailure(ctx, tx, storedCode)
		}
		if err := tx.DeleteSignInCode(ctx, email); err != nil {
			return nil, err
		}
		return createSession(ctx, tx, email)
	})
	if err != nil {
		return api.Session{}, err
	}
	if session == nil {
		return api.Session{}, invalidCodeError
	}
	return *session, nil
}

// DeleteExpiredSignInData deletes expired codes, ended lockouts, old code requests and expired sessions.
func (s *Service) DeleteExpiredSignInData(ctx context.Context) error {
	now := s.now()
	return errors.Join(
		s.queries.DeleteExpiredSignInCodes(ctx, database.DeleteExpiredSignInCodesParams{
			Now: now, FailuresKeptSince: now.Add(-signInFailureRetention),
		}),
		s.queries.DeleteSignInCodeRequestsBefore(ctx, now.Add(-codeRequestWindow)),
		s.queries.DeleteSessionsUnusedSince(ctx, now.Add(-sessionIdleLifetime)),
	)
}

// recordCodeRequest counts a request against the limits of its e-mail and IP address, locking both
// so that the limits hold under concurrent requests.
func recordCodeRequest(ctx context.Context, tx *transaction, email, ipAddress string) error {
	if err := tx.LockIPAddress(ctx, ipAddress); err != nil {
		return err
	}
	storedCode, err := tx.CreateOrLockSignInCode(ctx, database.CreateOrLockSignInCodeParams{Email: email, Now: tx.now})
	if err != nil {
		return err
	}
	if err := checkLockout(storedCode, tx.now); err != nil {
		return err
	}
	counts, err := tx.CountSignInCodeRequests(ctx, database.CountSignInCodeRequestsParams{
		Email: email, IPAddress: ipAddress, WindowStart: tx.now.Add(-codeRequestWindow),
	})
	if err != nil {
		return err
	}
	if counts.EmailCount >= maxCodeRequestsPerEmail || counts.IPAddressCount >= maxCodeRequestsPerIP {
		return NewError(api.ErrorCodeRateLimited, "the limit is %d codes per e-mail address and %d per IP address in %s",
			maxCodeRequestsPerEmail, maxCodeRequestsPerIP, codeRequestWindow).WithRetryAfter(codeRequestWindow)
	}
	return tx.InsertSignInCodeRequest(ctx, database.InsertSignInCodeRequestParams{
		Email: email, IPAddress: ipAddress, RequestedAt: tx.now,
	})
}

func recordSignInFailure(ctx context.Context, tx *transaction, storedCode database.SignInCode) error {
	if storedCode.FailureCount+1 < maxSignInFailures {
		return tx.CountSignInFailure(ctx, storedCode.Email)
	}
	return tx.StartSignInLockout(ctx, database.StartSignInLockoutParams{
		Email: storedCode.Email, LockedUntil: new(tx.now.Add(signInLockoutDuration)),
	})
}

func checkLockout(storedCode database.SignInCode, now time.Time) error {
	if storedCode.LockedUntil == nil || !now.Before(*storedCode.LockedUntil) {
		return nil
	}
	return NewError(api.ErrorCodeSignInLocked, "the e-mail address is locked after %d wrong codes", maxSignInFailures).
		WithRetryAfter(storedCode.LockedUntil.Sub(now))
}

// normaliseEmail returns the bare, lower-case address in text, which may be pasted as "Name <address>".
func normaliseEmail(text string) (string, error) {
	address, err := mail.ParseAddress(strings.TrimSpace(text))
	if err != nil || len(address.Address) > maxEmailLength {
		return "", NewFieldError("email", api.FieldErrorCodeInvalid)
	}
	return strings.ToLower(address.Address), nil
}

func generateSignInCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate a sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
