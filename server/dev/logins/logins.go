// Package logins signs users in through the real service and the development inbox.
package logins

import (
	"context"
	"fmt"
	"regexp"

	"sideout/api"
	"sideout/dev/inbox"
	"sideout/internal/service"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// FindCode returns the newest sign-in code that email received.
func FindCode(mailInbox *inbox.Inbox, email string) (string, error) {
	for _, message := range mailInbox.ListMessages(email) {
		if code := codePattern.FindString(message.Subject); code != "" {
			return code, nil
		}
	}
	return "", fmt.Errorf("the inbox holds no sign-in code for %s", email)
}

// SignIn returns a new session for email, and saves profile unless it is nil.
func SignIn(ctx context.Context, appService *service.Service, mailInbox *inbox.Inbox, email string, profile *api.Profile) (api.Session, error) {
	// The address stands in for the IP address, so that many logins do not share one limit.
	if err := appService.RequestSignInCode(ctx, email, api.SignInCodeRequest{Email: email}); err != nil {
		return api.Session{}, err
	}
	code, err := FindCode(mailInbox, email)
	if err != nil {
		return api.Session{}, err
	}
	session, err := appService.VerifySignInCode(ctx, api.SignInRequest{Email: email, Code: code})
	if err != nil || profile == nil {
		return session, err
	}
	session.Account, err = appService.UpdateProfile(ctx, session.Account.ID, *profile)
	return session, err
}
