package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/i18n"
)

type codeEmailArgs struct {
	CodeID   uuid.UUID    `json:"codeId"`
	Language api.Language `json:"language"`
}

func (codeEmailArgs) Kind() string { return "send_code_email" }

func (s *Service) sendCodeEmail(ctx context.Context, job *river.Job[codeEmailArgs]) error {
	code, address, err := auth.IssueCode(ctx, s.db, job.Args.CodeID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("issue code %s: %w", job.Args.CodeID, err)
	}
	return s.sendEmail(ctx, newCodeContent(address, job.Args.Language), code)
}

func (s *Service) sendEmail(ctx context.Context, content content, secret string) error {
	ctx, cancel := context.WithTimeout(ctx, s.config.SendTimeout)
	defer cancel()
	subject := i18n.Translate(content.language, "message.subject."+string(content.messageType), i18n.Data{"Business": content.parameters[parameterBusiness]})
	body, _ := content.renderBody(secret)
	return s.config.Mailer.SendEmail(ctx, Email{To: content.address, Subject: subject, Body: body})
}
