package messaging

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
)

// editableTypes lists the messages whose text a business can change, in the order that the app shows.
var editableTypes = []api.MessageType{
	api.MessageTypeConfirmation, api.MessageTypeReminder, api.MessageTypeMoved, api.MessageTypeCancelled,
	api.MessageTypeWaitlistOffer, api.MessageTypeDepositRequest, api.MessageTypeFormRequest, api.MessageTypeReceipt,
	api.MessageTypeBirthday, api.MessageTypeRebooking,
}

// placeholderPattern also matches a placeholder that lacks one of its braces.
var placeholderPattern = regexp.MustCompile(`\{[^{}]*\}|\{[^{}\s]*|[^{}\s]*\}`)

// listTemplateParameters returns the parameters that the template of messageType can hold.
func listTemplateParameters(messageType api.MessageType) []string {
	visitParameters := []string{parameterName, parameterBusiness, parameterService, parameterStaff, parameterDate, parameterTime, parameterAddress}
	switch messageType {
	case api.MessageTypeConfirmation, api.MessageTypeReminder, api.MessageTypeMoved, api.MessageTypeCancelled:
		return append(visitParameters, parameterLink)
	case api.MessageTypeWaitlistOffer:
		return append(visitParameters, parameterDeadline, parameterLink)
	case api.MessageTypeDepositRequest:
		return append(visitParameters, parameterAmount, parameterDeadline, parameterLink)
	case api.MessageTypeOtp:
		return []string{parameterCode}
	default:
		return []string{parameterName, parameterBusiness, parameterAddress, parameterLink}
	}
}

// getPlaceholder returns parameter as a template in language spells it: "{date}" or "{תאריך}".
func getPlaceholder(parameter string, language api.Language) string {
	return "{" + i18n.Translate(language, "message.placeholder."+parameter, nil) + "}"
}

func listPlaceholders(messageType api.MessageType, language api.Language) []string {
	return lo.Map(listTemplateParameters(messageType), func(parameter string, _ int) string { return getPlaceholder(parameter, language) })
}

// fillTemplate replaces in one pass, so a placeholder inside a value stays text.
func fillTemplate(template string, messageType api.MessageType, language api.Language, parameters map[string]string) string {
	replacements := lo.FlatMap(listTemplateParameters(messageType), func(parameter string, _ int) []string {
		return []string{getPlaceholder(parameter, language), parameters[parameter]}
	})
	return strings.NewReplacer(replacements...).Replace(template)
}

// validateTemplate requires the link outside marketing, because a client cannot act without it.
func validateTemplate(input api.MessageTemplateInput) error {
	if !slices.Contains(editableTypes, input.Type) {
		return apperror.NewFieldError("type", "invalid", nil)
	}
	usedPlaceholders := placeholderPattern.FindAllString(input.Body, -1)
	if unknown := lo.Without(usedPlaceholders, listPlaceholders(input.Type, input.Language)...); len(unknown) > 0 {
		return apperror.NewFieldError("body", "unknown_placeholder", apperror.Data{"Placeholder": unknown[0]})
	}
	if linkPlaceholder := getPlaceholder(parameterLink, input.Language); !isMarketing(input.Type) && !slices.Contains(usedPlaceholders, linkPlaceholder) {
		return apperror.NewFieldError("body", "missing_placeholder", apperror.Data{"Placeholder": linkPlaceholder})
	}
	return nil
}

func getDefaultTemplate(messageType api.MessageType, language api.Language) string {
	return i18n.Translate(language, "message.template."+string(messageType), nil)
}

// templateSet holds the templates that one business has edited.
type templateSet []store.MessageTemplate

func loadTemplates(ctx context.Context, queries *store.Queries, businessID uuid.UUID) (templateSet, error) {
	rows, err := queries.ListMessageTemplates(ctx, businessID)
	if err != nil {
		return nil, fmt.Errorf("list message templates of business %s: %w", businessID, err)
	}
	return rows, nil
}

func (t templateSet) getBody(messageType api.MessageType, language api.Language) string {
	for _, row := range t {
		if row.Type == string(messageType) && row.Language == language {
			return row.Body
		}
	}
	return getDefaultTemplate(messageType, language)
}
