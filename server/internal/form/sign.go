package form

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/client"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/media"
)

var (
	ErrFormRequired = apperror.New(apperror.KindInvalid, "health_form_required")
	ErrFormOutdated = apperror.New(apperror.KindConflict, "form_outdated")
)

// Signing is a client's submission, in the language in which they read the questions.
type Signing struct {
	Business   store.Business
	Client     store.Client
	Submission api.FormSubmission
	Language   api.Language
}

// completedForm is a Signing that has been checked against the current questions.
type completedForm struct {
	Signing
	answers   []api.SignedAnswer
	alerts    []api.HealthAlert
	signature renderedSignature
}

// StoreSignedForm validates the submission and stores it with its PDF. The caller holds the lock of the
// client or of the calendar.
func StoreSignedForm(ctx context.Context, tx *database.Tx, mediaStore *media.Store, signing Signing) error {
	template, err := loadTemplate(ctx, tx.Queries, signing.Business)
	if err != nil {
		return err
	}
	completed, err := completeForm(template, signing)
	if err != nil {
		return err
	}
	row := store.CreateSignedFormParams{
		BusinessID: signing.Business.ID, ClientID: signing.Client.ID, TemplateVersion: template.Version, SignedAt: tx.Now,
		Answers: lo.Must(json.Marshal(completed.answers)), HealthAlerts: lo.Must(json.Marshal(completed.alerts)),
	}
	if row.PdfKey, row.SignatureKey, err = saveFiles(ctx, tx, mediaStore, completed); err != nil {
		return err
	}
	if err := tx.CreateSignedForm(ctx, row); err != nil {
		return fmt.Errorf("create signed form of client %s: %w", row.ClientID, err)
	}
	if err := tx.RefreshClientFormStatus(ctx, store.RefreshClientFormStatusParams{BusinessID: row.BusinessID, ID: row.ClientID}); err != nil {
		return fmt.Errorf("refresh form status of client %s: %w", row.ClientID, err)
	}
	return client.PublishChange(ctx, tx, row.BusinessID)
}

func completeForm(template api.FormTemplate, signing Signing) (completed completedForm, err error) {
	if signing.Submission.TemplateVersion != template.Version {
		return completed, ErrFormOutdated
	}
	completed = completedForm{Signing: signing, alerts: []api.HealthAlert{}}
	answersByQuestionID := lo.KeyBy(signing.Submission.Answers, func(answer api.FormAnswer) string { return answer.QuestionID })
	for _, question := range template.Questions {
		answer, isAnswered := answersByQuestionID[question.ID]
		if !isAnswered || len(signing.Submission.Answers) != len(template.Questions) {
			return completed, apperror.NewFieldError("answers", "unanswered_question", nil)
		}
		signedAnswer := api.SignedAnswer{Question: selectText(question.Text, signing.Language), IsYes: answer.IsYes, IsAlert: answer.IsYes && question.IsFlagged}
		if answer.IsYes {
			signedAnswer.Details = contact.CleanText(lo.FromPtr(answer.Details))
		}
		completed.answers = append(completed.answers, signedAnswer)
		if signedAnswer.IsAlert {
			completed.alerts = append(completed.alerts, api.HealthAlert{Label: getAlertLabel(question), Details: signedAnswer.Details})
		}
	}
	completed.signature, err = renderSignature(signing.Submission.Signature)
	return completed, err
}

// getAlertLabel returns a label that is not empty in either language.
func getAlertLabel(question api.FormQuestion) api.BilingualText {
	label := cmp.Or(question.AlertLabel, question.Text)
	return api.BilingualText{En: selectText(label, api.LanguageEn), He: selectText(label, api.LanguageHe)}
}

func saveFiles(ctx context.Context, tx *database.Tx, mediaStore *media.Store, completed completedForm) (pdfKey string, signatureKey *string, err error) {
	file := media.NewFile{BusinessID: completed.Business.ID, ClientID: &completed.Client.ID, Kind: media.KindForm}
	if file.Content, err = renderPDF(completed, tx.Now); err != nil {
		return "", nil, err
	}
	if pdfKey, err = mediaStore.SaveFile(ctx, tx, file); err != nil || completed.signature.image == nil {
		return pdfKey, nil, err
	}
	file.Kind, file.Content = media.KindSignature, completed.signature.image
	imageKey, err := mediaStore.SaveFile(ctx, tx, file)
	return pdfKey, &imageKey, err
}
