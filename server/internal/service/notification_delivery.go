package service

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"sideout/internal/database"
)

const notificationMailFooter = "\n\nYou can choose which e-mails you get in Sideout, under Profile, Notifications.\n"

// SendNotificationPush pushes notification, unless its user has turned that kind off.
func (s *Service) SendNotificationPush(ctx context.Context, notification Notification) error {
	_, isEnabled, err := s.findRecipient(ctx, notification)
	if err != nil || !isEnabled {
		return err
	}
	return s.pushGateway.Send(ctx, notification.UserID, notification.Title, notification.Body)
}

// SendNotificationMail e-mails notification, if its kind goes by e-mail and its user accepts that.
func (s *Service) SendNotificationMail(ctx context.Context, notification Notification) error {
	if notification.Kind == NotificationScorerAssigned || notification.Kind == NotificationScheduleChanged {
		return nil
	}
	user, isEnabled, err := s.findRecipient(ctx, notification)
	if err != nil || !isEnabled || !user.NotifyByEmail {
		return err
	}
	return s.mailer.Send(ctx, user.Email, notification.Title, notification.Body+notificationMailFooter)
}

// findRecipient reports isEnabled as false for a user who has deleted their account since.
func (s *Service) findRecipient(ctx context.Context, notification Notification) (user database.User, isEnabled bool, err error) {
	user, err = s.queries.GetUser(ctx, notification.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return user, false, nil
	}
	return user, isNotificationEnabled(user, notification.Kind), err
}

func isNotificationEnabled(user database.User, kind NotificationKind) bool {
	switch kind {
	case NotificationResultToConfirm, NotificationDisputeRaised, NotificationDisputeDecided:
		return user.NotifyResults
	case NotificationSchedulePublished, NotificationScheduleChanged, NotificationTournamentCancelled:
		return user.NotifySchedule
	case NotificationScorerAssigned:
		return user.NotifyScoring
	}
	return false
}
