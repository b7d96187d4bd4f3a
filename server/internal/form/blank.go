package form

import (
	"context"
	"fmt"

	"kavua/server/api"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
)

// GetBlankForm returns the current form of business as a client reads it in language.
func (s *Service) GetBlankForm(ctx context.Context, business store.Business, language api.Language) (api.BlankForm, error) {
	template, err := loadTemplate(ctx, s.db.Queries, business)
	return api.BlankForm{
		TemplateVersion: template.Version,
		Questions: database.MapRows(template.Questions, func(question api.FormQuestion) api.BlankQuestion {
			return api.BlankQuestion{ID: question.ID, Text: selectText(question.Text, language)}
		}),
		Declaration:   i18n.Translate(language, "form.declaration", nil),
		PrivacyNotice: getPrivacyNotice(business, language),
	}, err
}

func (s *Service) GetPublicForm(ctx context.Context, slug string, language api.Language) (api.BlankForm, error) {
	business, err := s.db.GetBusinessBySlug(ctx, slug)
	if err != nil {
		return api.BlankForm{}, fmt.Errorf("get business by slug %q: %w", slug, err)
	}
	return s.GetBlankForm(ctx, business, language)
}

func getPrivacyNotice(business store.Business, language api.Language) string {
	return i18n.Translate(language, "form.privacy", i18n.Data{"Business": business.Name, "Phone": contact.FormatPhone(business.Phone)})
}
