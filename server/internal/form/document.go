package form

import (
	"strconv"
	"time"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/contact"
	"kavua/server/internal/i18n"
	"kavua/server/internal/pdf"
)

// Lengths are in points.
const (
	sectionGap           = 14
	answerMinHeight      = 32
	signatureBlockHeight = 160
	pointsPerImagePixel  = 0.3
	signedAtLayout       = "02/01/2006 15:04"
)

var (
	titleStyle   = pdf.Style{Size: 20, IsBold: true}
	strongStyle  = pdf.Style{IsBold: true}
	captionStyle = pdf.Style{Size: 9, IsMuted: true}
)

// renderPDF typesets the form in the language in which it was signed.
func renderPDF(completed completedForm, signedAt time.Time) ([]byte, error) {
	language, business := completed.Language, completed.Business
	document := pdf.NewDocument(language)
	document.AddText(i18n.Translate(language, "form.title", nil), titleStyle)
	document.AddText(business.Name, strongStyle)
	document.AddText(business.Address, captionStyle)
	document.AddSpace(sectionGap)

	addField := func(messageID, value string) {
		document.AddRow(pdf.Cell{Text: i18n.Translate(language, messageID, nil), Style: pdf.Style{IsMuted: true}}, pdf.Cell{Text: value, Weight: 5})
	}
	addField("form.name", completed.Client.Name)
	if completed.Client.Phone != nil {
		addField("form.phone", contact.FormatPhone(*completed.Client.Phone))
	}
	addField("form.signed_at", signedAt.In(business.Location()).Format(signedAtLayout))
	addField("form.version", strconv.Itoa(completed.Submission.TemplateVersion))
	document.AddRule()

	for _, answer := range completed.answers {
		addAnswer(document, answer, language)
	}
	addSignature(document, completed.signature, language)
	document.AddText(getPrivacyNotice(business, language), captionStyle)
	return document.Render()
}

func addAnswer(document *pdf.Document, answer api.SignedAnswer, language api.Language) {
	document.ReserveSpace(answerMinHeight)
	document.AddRow(
		pdf.Cell{Text: answer.Question, Weight: 12},
		pdf.Cell{Text: i18n.Translate(language, lo.Ternary(answer.IsYes, "form.yes", "form.no"), nil), Style: pdf.Style{IsBold: answer.IsYes, Alignment: pdf.AlignEnd}},
	)
	document.AddText(answer.Details, strongStyle)
	document.AddRule()
}

// addSignature keeps the declaration on one page with the signature that affirms it.
func addSignature(document *pdf.Document, signature renderedSignature, language api.Language) {
	document.ReserveSpace(signatureBlockHeight)
	document.AddText(i18n.Translate(language, "form.declaration", nil), pdf.Style{})
	document.AddSpace(sectionGap)
	if signature.image != nil {
		document.AddText(i18n.Translate(language, "form.signature", nil), captionStyle)
		document.AddImage(signature.image, signatureWidth*pointsPerImagePixel, signatureHeight*pointsPerImagePixel)
	} else {
		document.AddText(i18n.Translate(language, "form.typed_signature", nil), captionStyle)
		document.AddText(signature.typedName, pdf.Style{Size: titleStyle.Size})
	}
	document.AddRule()
}
