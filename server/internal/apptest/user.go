package apptest

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/logins"
)

// User is a signed-in client.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
}

// NewDate returns a calendar date.
func NewDate(year int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// CreateUser signs in a new adult woman named displayName.
func (s *Server) CreateUser(displayName string) *User {
	s.t.Helper()
	return s.CreateUserWithProfile(api.Profile{
		DisplayName: displayName, BirthDate: NewDate(1995, time.May, 20), Gender: api.GenderFemale,
	})
}

// CreateUserWithProfile signs in a new user with profile.
func (s *Server) CreateUserWithProfile(profile api.Profile) *User {
	s.t.Helper()
	return s.SignIn(uuid.NewString()+"@example.com", &profile)
}

// SignIn opens a new session for email, and saves profile unless it is nil.
func (s *Server) SignIn(email string, profile *api.Profile) *User {
	s.t.Helper()
	session, err := logins.SignIn(s.t.Context(), s.Service, s.Inbox, email, profile)
	require.NoError(s.t, err)
	return &User{Client: s.NewClient(session.Token), ID: session.Account.ID, Email: email}
}
