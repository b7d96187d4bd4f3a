package httpapi_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/url"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
)

func (b testBusiness) getClientFilePath() string {
	return "/clients/" + b.client.ID.String()
}

func (b testBusiness) getClientFile(t *testing.T) api.ClientFile {
	t.Helper()
	return decodeResponse[api.ClientFile](t, b.get(t, b.getClientFilePath()))
}

// searchClientNames returns the names on the first page of a search.
func (m testMember) searchClientNames(t *testing.T, search string) []string {
	t.Helper()
	page := decodeResponse[api.ClientPage](t, m.get(t, "/clients?search="+url.QueryEscape(search)))
	return lo.Map(page.Clients, func(client api.Client, _ int) string { return client.Name })
}

func (b testBusiness) listClientHistory(t *testing.T) []api.HistoryEntry {
	t.Helper()
	return decodeResponse[api.HistoryPage](t, b.get(t, b.getClientFilePath()+"/history")).Entries
}

func (b testBusiness) createTreatmentNote(t *testing.T, body string) api.TreatmentNote {
	t.Helper()
	return decodeResponse[api.TreatmentNote](t, b.post(t, b.getClientFilePath()+"/notes", api.NewTreatmentNoteInput{Body: body}))
}

func (b testBusiness) listNoteBodies(t *testing.T) []string {
	t.Helper()
	page := decodeResponse[api.TreatmentNotePage](t, b.get(t, b.getClientFilePath()+"/notes"))
	return lo.Map(page.Notes, func(note api.TreatmentNote, _ int) string { return note.Body })
}

func (b testBusiness) purgeClientData(t *testing.T) {
	t.Helper()
	requireSuccess(t, b.post(t, b.getClientFilePath()+"/purge", nil))
}

func encodeBlankJPEG(width, height int) []byte {
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// postPhoto uploads content as a before photo of b.client, taken now.
func (b testBusiness) postPhoto(t *testing.T, content []byte) apiResponse {
	t.Helper()
	query := url.Values{
		"clientId": {b.client.ID.String()}, "pairId": {uuid.Max.String()}, "kind": {"before"}, "takenAt": {b.server.clock.Now().Format(time.RFC3339)},
	}
	return b.uploadFile(t, "/media?"+query.Encode(), "photo.jpg", content)
}

func (b testBusiness) uploadPhoto(t *testing.T) api.UploadedPhoto {
	t.Helper()
	return decodeResponse[api.UploadedPhoto](t, b.postPhoto(t, encodeBlankJPEG(40, 30)))
}

func (b testBusiness) listPhotos(t *testing.T) []api.Photo {
	t.Helper()
	return decodeResponse[api.PhotoPage](t, b.get(t, b.getClientFilePath()+"/photos")).Photos
}

func (m testMember) downloadMedia(t *testing.T, key string) []byte {
	t.Helper()
	response := m.get(t, "/media/"+key)
	requireSuccess(t, response)
	return response.body
}

func (m testMember) downloadImage(t *testing.T, key string) image.Image {
	t.Helper()
	decoded, _, err := image.Decode(bytes.NewReader(m.downloadMedia(t, key)))
	require.NoError(t, err)
	return decoded
}

// listMediaPaths returns every file in the media directory, temporary ones included.
func (s *testServer) listMediaPaths() []string {
	return lo.Must(filepath.Glob(filepath.Join(s.config.MediaDirectory, "*", "*")))
}
