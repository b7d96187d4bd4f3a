package messaging

import (
	"maps"
	"strings"
	"time"

	"kavua/server/api"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/link"
)

// The keys of Notification.Parameters. A template holds their translated names in braces.
const (
	parameterName       = "name"
	parameterBusiness   = "business"
	parameterAddress    = "address"
	parameterService    = "service"
	parameterStaff      = "staff"
	parameterDate       = "date"
	parameterTime       = "time"
	parameterAmount     = "amount"
	parameterDeadline   = "deadline"
	parameterLink       = "link"
	parameterCode       = "code"
	parameterNote       = "note"
	parameterOptOutLink = "optOutLink"
)

// content holds the data of a message except its secret: the one code or tokenized link that it carries.
type content struct {
	messageType api.MessageType
	// address is a phone or an email address.
	address    string
	language   api.Language
	template   string
	parameters map[string]string
	// link is the target of a client message's secret.
	link link.Target
}

func newCodeContent(address string, language api.Language) content {
	return content{
		messageType: api.MessageTypeOtp, address: address, language: language,
		template: getDefaultTemplate(api.MessageTypeOtp, language), parameters: map[string]string{},
	}
}

// renderBody returns the text and its parameters. The note, and the label and opt-out link of a marketing
// message, are added outside the template, so that no edit removes them.
func (c content) renderBody(secret string) (body string, parameters map[string]string) {
	parameters = maps.Clone(c.parameters)
	if secret != "" {
		parameters[c.getSecretParameter()] = secret
	}
	body = fillTemplate(c.template, c.messageType, c.language, parameters)
	if note, ok := parameters[parameterNote]; ok {
		body += "\n" + note
	}
	if isMarketing(c.messageType) {
		body = i18n.Translate(c.language, "message.marketing", i18n.Data{"Business": parameters[parameterBusiness], "Body": body, "Link": secret})
	}
	return body, parameters
}

func (c content) getSecretParameter() string {
	switch {
	case c.messageType == api.MessageTypeOtp:
		return parameterCode
	case isMarketing(c.messageType):
		return parameterOptOutLink
	default:
		return parameterLink
	}
}

func (c content) setStartTime(startsAt time.Time, business store.Business) {
	localStart := startsAt.In(business.Location())
	weekday := strings.Split(i18n.Translate(c.language, "message.weekdays", nil), ",")[localStart.Weekday()]
	c.parameters[parameterDate] = weekday + ", " + localStart.Format(i18n.Translate(c.language, "message.date_layout", nil))
	c.parameters[parameterTime] = formatClockTime(startsAt, business)
}

func formatClockTime(instant time.Time, business store.Business) string {
	return instant.In(business.Location()).Format("15:04")
}
