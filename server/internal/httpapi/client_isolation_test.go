package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kavua/server/api"
)

// newForeignClientFileCase expects 404 for a request to the other business's client.
func newForeignClientFileCase(method, pathSuffix, body string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		assertNotFound(t, own.sendRequest(t, method, other.getClientFilePath()+pathSuffix, []byte(body)))
	}
}

// newForeignQuestionCase expects a form of the own business to omit the other business's question.
func newForeignQuestionCase(getPath func(t *testing.T, own testBusiness) string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		requireSuccess(t, other.putFormQuestion(t, lensQuestionText))
		requireSuccess(t, own.putFormQuestion(t, api.BilingualText{En: "Do you smoke?"}))
		assertOmits(t, own.get(t, getPath(t, own)), lensQuestionText.En)
	}
}

func init() {
	registerIsolationCases(map[string]isolationCase{
		"listClients": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, "/clients"), other.client.ID.String())
			assertOmits(t, own.get(t, "/clients?search=0502345678"), other.client.ID.String())
		},
		"createClient": func(t *testing.T, own, other testBusiness) {
			own.createClient(t, "Shira", "")
			assert.Empty(t, other.searchClientNames(t, "Shira"))
		},
		"listDeletedClients": func(t *testing.T, own, other testBusiness) {
			requireSuccess(t, other.delete(t, other.getClientFilePath()))
			assertOmits(t, own.get(t, "/deleted-clients"), other.client.ID.String())
		},
		"getClientFile":       newForeignClientFileCase(http.MethodGet, "", ""),
		"updateClient":        newForeignClientFileCase(http.MethodPut, "", `{"name": "Shira", "language": "en", "marketingOptIn": false}`),
		"deleteClient":        newForeignClientFileCase(http.MethodDelete, "", ""),
		"purgeClient":         newForeignClientFileCase(http.MethodPost, "/purge", ""),
		"listClientHistory":   newForeignClientFileCase(http.MethodGet, "/history", ""),
		"listTreatmentNotes":  newForeignClientFileCase(http.MethodGet, "/notes", ""),
		"createTreatmentNote": newForeignClientFileCase(http.MethodPost, "/notes", `{"body": "6N"}`),
		"listPhotos":          newForeignClientFileCase(http.MethodGet, "/photos", ""),
		"listSignedForms":     newForeignClientFileCase(http.MethodGet, "/forms", ""),
		"sendFormRequest":     newForeignClientFileCase(http.MethodPost, "/form-request", ""),
		"updateTreatmentNote": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.put(t, "/notes/"+other.createTreatmentNote(t, "6N").ID.String(), api.TreatmentNoteInput{Body: "7N"}))
		},
		"deleteTreatmentNote": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/notes/"+other.createTreatmentNote(t, "6N").ID.String()))
		},
		"uploadPhoto": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.withClient(other.client).postPhoto(t, encodeBlankJPEG(4, 4)))
		},
		"getMedia": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.get(t, "/media/"+other.signForm(t, other.newFormSubmission(t)).PdfKey))
		},
		"deletePhoto": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/photos/"+other.uploadPhoto(t).ID.String()))
		},
		"signForm": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.withClient(other.client).postSignedForm(t, own.newFormSubmission(t)))
		},
		"signLinkForm": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, other.getClientFilePath(), func() apiResponse { return own.post(t, own.requestFormLink(t), own.newAllergySubmission(t)) })
		},
		"updateFormTemplate": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, "/form-template", func() apiResponse { return own.putFormQuestion(t, lensQuestionText) })
		},
		"getFormTemplate": newForeignQuestionCase(func(*testing.T, testBusiness) string { return "/form-template" }),
		"getBlankForm":    newForeignQuestionCase(func(*testing.T, testBusiness) string { return "/blank-form?language=en" }),
		"getPublicForm":   newForeignQuestionCase(func(_ *testing.T, own testBusiness) string { return own.getPublicPath() + "/form" }),
		"getLinkForm":     newForeignQuestionCase(func(t *testing.T, own testBusiness) string { return own.requestFormLink(t) }),
	})
}
