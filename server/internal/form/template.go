package form

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/realtime"
)

// defaultVersion is the version of the default questions, whose wording is in the locale files.
const defaultVersion = 1

var defaultQuestionIDs = []string{"allergy", "skin", "reaction", "pregnancy", "medication", "condition"}

func (s *Service) GetTemplate(ctx context.Context, actor auth.Actor) (api.FormTemplate, error) {
	return loadTemplate(ctx, s.db.Queries, actor.Business)
}

// UpdateTemplate stores questions as a new version, unless they equal the current ones.
func (s *Service) UpdateTemplate(ctx context.Context, actor auth.Actor, questions []api.FormQuestion) (api.FormTemplate, error) {
	questions, err := normalizeQuestions(questions)
	if err != nil {
		return api.FormTemplate{}, err
	}
	if current, err := s.GetTemplate(ctx, actor); err != nil || slices.Equal(current.Questions, questions) {
		return current, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.FormTemplate, error) {
		version, err := tx.CreateFormTemplate(ctx, store.CreateFormTemplateParams{BusinessID: actor.Business.ID, Questions: lo.Must(json.Marshal(questions))})
		if err != nil {
			return api.FormTemplate{}, fmt.Errorf("create form template: %w", err)
		}
		if err := realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeBusinessChanged); err != nil {
			return api.FormTemplate{}, err
		}
		return api.FormTemplate{Version: version, Questions: questions}, client.PublishChange(ctx, tx, actor.Business.ID)
	})
}

func loadTemplate(ctx context.Context, queries *store.Queries, business store.Business) (api.FormTemplate, error) {
	template := api.FormTemplate{Version: business.FormVersion}
	if template.Version == defaultVersion {
		template.Questions = listDefaultQuestions()
		return template, nil
	}
	encodedQuestions, err := queries.GetFormQuestions(ctx, store.GetFormQuestionsParams{BusinessID: business.ID, Version: template.Version})
	if err != nil {
		return template, fmt.Errorf("get form template version %d: %w", template.Version, err)
	}
	err = json.Unmarshal(encodedQuestions, &template.Questions)
	return template, err
}

func listDefaultQuestions() []api.FormQuestion {
	translateText := func(messageID string) api.BilingualText {
		return api.BilingualText{En: i18n.Translate(api.LanguageEn, messageID, nil), He: i18n.Translate(api.LanguageHe, messageID, nil)}
	}
	return lo.Map(defaultQuestionIDs, func(id string, _ int) api.FormQuestion {
		return api.FormQuestion{ID: id, Text: translateText("form.question." + id), IsFlagged: true, AlertLabel: translateText("form.alert." + id)}
	})
}

func normalizeQuestions(questions []api.FormQuestion) ([]api.FormQuestion, error) {
	return lo.MapErr(questions, func(question api.FormQuestion, index int) (api.FormQuestion, error) {
		question.Text, question.AlertLabel = cleanBilingualText(question.Text), cleanBilingualText(question.AlertLabel)
		if lo.IsEmpty(question.Text) {
			return question, apperror.NewFieldError(fmt.Sprintf("questions.%d.text", index), "required", nil)
		}
		if slices.ContainsFunc(questions[:index], func(earlier api.FormQuestion) bool { return earlier.ID == question.ID }) {
			return question, apperror.NewFieldError(fmt.Sprintf("questions.%d.id", index), "invalid", nil)
		}
		return question, nil
	})
}

func cleanBilingualText(text api.BilingualText) api.BilingualText {
	return api.BilingualText{En: contact.CleanText(text.En), He: contact.CleanText(text.He)}
}

// selectText returns text in language, or in the other language if that is empty.
func selectText(text api.BilingualText, language api.Language) string {
	if language == api.LanguageHe {
		return cmp.Or(text.He, text.En)
	}
	return cmp.Or(text.En, text.He)
}
