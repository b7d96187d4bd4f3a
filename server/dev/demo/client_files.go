package demo

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
)

// documentedVisits names scripted visits by their client and dayOffset, oldest first.
var documentedVisits = []struct {
	client    string
	dayOffset int
	hasPhotos bool
	note      text
}{
	{"Noa Cohen", -84, true, text{
		"Patch test with the PPD-free line was clear. 6N, 20 vol, 30 min. About 40% gray at the temples.",
		"בדיקת רגישות לסדרה ללא PPD עברה בסדר. גוון 6N, חמצן 20, חצי שעה. בערך 40% שיער לבן ברקות.",
	}},
	{"Noa Cohen", -56, false, text{"Likes volume at the crown and soft ends. Large round brush, no spray.", "אוהבת נפח למעלה וקצוות רכים. מברשת עגולה גדולה, בלי ספריי."}},
	{"Noa Cohen", -42, true, text{"6N + 6.1, 20 vol, 35 min. PPD-free line.", "גוון 6N עם 6.1, חמצן 20, המתנה 35 דקות. סדרה ללא PPD."}},
	{"Shira Levi", -28, false, text{"Growing it out: 2 cm off at most. Long layers from the chin.", "מאריכה שיער: להוריד עד 2 ס״מ. שכבות ארוכות מהסנטר."}},
	{"Avi Peretz", -14, false, text{"Number 3 on the cheeks, 5 on the chin. Natural neckline.", "מספר 3 בלחיים, 5 בסנטר. קו צוואר טבעי."}},
}

func (s *salon) seedClientFiles(ctx context.Context) error {
	for _, documented := range documentedVisits {
		visit := lo.Must(lo.Find(s.appointments, func(candidate appointment.Appointment) bool {
			return candidate.ClientID == s.getClient(documented.client).ID && candidate.Date == s.getDate(documented.dayOffset)
		}))
		s.clock.Set(visit.EndsAt)
		author := s.owner
		author.StaffID = visit.Items[0].StaffID
		input := api.NewTreatmentNoteInput{Body: s.translateText(documented.note), AppointmentID: &visit.ID}
		if _, err := s.Services.Client.CreateNote(ctx, author, visit.ClientID, uuid.NewString(), input); err != nil {
			return err
		}
		if documented.hasPhotos {
			if err := s.addPhotoPair(ctx, visit); err != nil {
				return err
			}
		}
	}
	return s.seedSignedForms(ctx)
}

func (s *salon) addPhotoPair(ctx context.Context, visit appointment.Appointment) error {
	params := api.UploadPhotoParams{ClientID: visit.ClientID, PairID: uuid.New()}
	for kind, takenAt := range map[api.PhotoKind]time.Time{api.PhotoKindBefore: visit.StartsAt, api.PhotoKindAfter: visit.EndsAt} {
		params.IdempotencyKey, params.Kind, params.TakenAt = uuid.NewString(), kind, takenAt
		if _, err := s.Services.Client.UploadPhoto(ctx, s.owner, params, getHairPictures()[kind]); err != nil {
			return err
		}
	}
	return nil
}

// seedSignedForms signs for the clients of today's and later color appointments, except for Alexandra,
// whose missing form the app points out.
func (s *salon) seedSignedForms(ctx context.Context) error {
	s.clock.Set(s.getInstant(-8, 20*60+40))
	form, err := s.Services.Form.GetBlankForm(ctx, s.owner.Business, s.language)
	if err != nil {
		return err
	}
	signerIDs := lo.FilterMap(s.appointments, func(visit appointment.Appointment, _ int) (uuid.UUID, bool) {
		return visit.ClientID, visit.IsFormMissing && !visit.Date.Before(s.getDate(0))
	})
	for _, clientID := range lo.Without(lo.Uniq(signerIDs), s.getClient("Alexandra Rosenblum-Ben Shimon").ID) {
		submission := api.FormSubmission{TemplateVersion: form.TemplateVersion, Signature: api.Signature{Strokes: &[]api.SignatureStroke{traceSignature()}}}
		for _, question := range form.Questions {
			answer := api.FormAnswer{QuestionID: question.ID}
			if question.ID == "allergy" && clientID == s.getClient("Noa Cohen").ID {
				answer.IsYes, answer.Details = true, new("PPD")
			}
			submission.Answers = append(submission.Answers, answer)
		}
		params := api.SignFormParams{IdempotencyKey: uuid.NewString(), Language: s.language}
		if err := s.Services.Form.SignForm(ctx, s.owner, clientID, params, submission); err != nil {
			return err
		}
	}
	return nil
}

// traceSignature returns slanted loops of uneven height that flatten into a line.
func traceSignature() api.SignatureStroke {
	const pointCount = 240
	return lo.Times(pointCount, func(index int) api.SignaturePoint {
		progress := float64(index) / pointCount
		angle := progress * 13 * math.Pi
		height := (1 - progress*progress) * (26 + 14*math.Cos(angle*0.37))
		y := height * math.Cos(angle)
		return api.SignaturePoint{X: float32(260*progress + 0.55*height*math.Sin(angle) - 0.3*y), Y: float32(y - height)}
	})
}
