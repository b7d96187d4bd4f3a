package httpapi_test

import (
	"testing"

	"github.com/samber/lo"

	"kavua/server/api"
)

// withFormService returns a copy of b whose helpers book a service that requires the health form.
func (b testBusiness) withFormService(t *testing.T) testBusiness {
	t.Helper()
	return b.withService(t, func(input *api.ServiceInput) { input.RequiresHealthForm = true })
}

func (b testBusiness) getPublicForm(t *testing.T) api.BlankForm {
	t.Helper()
	return decodeResponse[api.BlankForm](t, b.server.newClient().get(t, b.getPublicPath()+"/form"))
}

// newFormSubmission answers "no" to every current question and signs with one stroke.
func (b testBusiness) newFormSubmission(t *testing.T) api.FormSubmission {
	t.Helper()
	form := b.getPublicForm(t)
	return api.FormSubmission{
		TemplateVersion: form.TemplateVersion,
		Answers:         lo.Map(form.Questions, func(question api.BlankQuestion, _ int) api.FormAnswer { return api.FormAnswer{QuestionID: question.ID} }),
		Signature:       api.Signature{Strokes: &[]api.SignatureStroke{{{X: 0, Y: 0}, {X: 90, Y: 30}}}},
	}
}

// newAllergySubmission is newFormSubmission with "yes, PPD" to the first question.
func (b testBusiness) newAllergySubmission(t *testing.T) api.FormSubmission {
	t.Helper()
	submission := b.newFormSubmission(t)
	submission.Answers[0].IsYes, submission.Answers[0].Details = true, new("PPD")
	return submission
}

// postSignedForm submits a form for b.client on the business's own device.
func (b testBusiness) postSignedForm(t *testing.T, submission api.FormSubmission) apiResponse {
	t.Helper()
	return b.post(t, b.getClientFilePath()+"/forms?language=en", submission)
}

func (b testBusiness) signForm(t *testing.T, submission api.FormSubmission) api.SignedForm {
	t.Helper()
	requireSuccess(t, b.postSignedForm(t, submission))
	return b.listSignedForms(t)[0]
}

func (b testBusiness) listSignedForms(t *testing.T) []api.SignedForm {
	t.Helper()
	return decodeResponse[api.SignedFormPage](t, b.get(t, b.getClientFilePath()+"/forms")).Forms
}

// putFormQuestion replaces the questions with one, which is not flagged.
func (b testBusiness) putFormQuestion(t *testing.T, text api.BilingualText) apiResponse {
	t.Helper()
	return b.put(t, "/form-template", api.FormTemplateInput{Questions: []api.FormQuestion{{ID: "custom", Text: text}}})
}

// requestFormLink has a form request sent to b.client, and returns the API path of its link's form.
func (b testBusiness) requestFormLink(t *testing.T) string {
	t.Helper()
	requireSuccess(t, b.post(t, b.getClientFilePath()+"/form-request", nil))
	return readMessageLinkPath(t, b.server.listSentMessages(t, api.MessageTypeFormRequest)[0].Body) + "/form"
}

// postBookingWithForm books online as name, from a verified E.164 phone.
func (b testBusiness) postBookingWithForm(t *testing.T, name, phone, startsAt string, submission api.FormSubmission) apiResponse {
	t.Helper()
	input := b.newOnlineBookingInput(t, startsAt)
	input.Client.Name, input.Form = name, &submission
	return b.verifyPhone(t, phone).post(t, "/public/bookings", input)
}
