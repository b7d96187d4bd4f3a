package messaging

import (
	"context"
	"fmt"
	"maps"
	"strings"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/localtime"
	"kavua/server/internal/money"
	"kavua/server/internal/realtime"
)

// sampleToken is as long as a real token, so that a preview has the right segment count.
const sampleToken = "K7Q2MZ4XW3PNB6RD5HTVJYC2LA"

func (s *Service) ListTemplates(ctx context.Context, actor auth.Actor) ([]api.MessageTemplate, error) {
	edited, err := loadTemplates(ctx, s.db.Queries, actor.Business.ID)
	if err != nil {
		return nil, err
	}
	var templates []api.MessageTemplate
	for _, messageType := range editableTypes {
		for _, language := range []api.Language{api.LanguageHe, api.LanguageEn} {
			templates = append(templates, api.MessageTemplate{
				Type: messageType, Language: language, Body: edited.getBody(messageType, language),
				DefaultBody: getDefaultTemplate(messageType, language), Placeholders: listPlaceholders(messageType, language),
			})
		}
	}
	return templates, nil
}

// UpdateTemplate stores no row for the default text, so a template that was reset follows later defaults.
func (s *Service) UpdateTemplate(ctx context.Context, actor auth.Actor, input api.MessageTemplateInput) error {
	if err := validateTemplate(input); err != nil {
		return err
	}
	businessID, body := actor.Business.ID, strings.TrimSpace(input.Body)
	return s.db.RunInTx(ctx, func(tx *database.Tx) (err error) {
		if body == getDefaultTemplate(input.Type, input.Language) {
			err = tx.DeleteMessageTemplate(ctx, store.DeleteMessageTemplateParams{BusinessID: businessID, Type: string(input.Type), Language: input.Language})
		} else {
			err = tx.UpsertMessageTemplate(ctx, store.UpsertMessageTemplateParams{BusinessID: businessID, Type: string(input.Type), Language: input.Language, Body: body})
		}
		if err != nil {
			return fmt.Errorf("save %s template: %w", input.Type, err)
		}
		return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeBusinessChanged)
	})
}

// PreviewTemplate renders a template for a sample appointment tomorrow at 10:30.
func (s *Service) PreviewTemplate(actor auth.Actor, input api.MessageTemplateInput) (api.MessagePreview, error) {
	if err := validateTemplate(input); err != nil {
		return api.MessagePreview{}, err
	}
	business := actor.Business
	getSample := func(parameter string) string { return i18n.Translate(input.Language, "message.sample."+parameter, nil) }
	sample := content{
		messageType: input.Type, language: input.Language, template: strings.TrimSpace(input.Body),
		parameters: s.getClientParameters(business, getSample(parameterName)),
	}
	sample.setStartTime(localtime.ToInstant(business.GetDate(s.db.Now()).AddDays(1), 10*60+30, business.Location()), business)
	maps.Copy(sample.parameters, map[string]string{
		parameterService: getSample(parameterService), parameterStaff: getSample(parameterStaff),
		parameterAmount: money.Format(50_00), parameterDeadline: "14:00",
	})
	text, _ := sample.renderBody(s.getLinkURL(sampleToken))
	return api.MessagePreview{Text: text, SmsSegmentCount: countSMSSegments(text)}, nil
}
