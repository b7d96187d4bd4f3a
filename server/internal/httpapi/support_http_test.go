package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
)

const largeBodyBytes = 1 << 20

// object is a JSON body that the generated types cannot, or need not, express.
type object = map[string]any

var getSpecRouter = sync.OnceValue(func() routers.Router { return lo.Must(gorillamux.NewRouter(lo.Must(api.LoadSpec()))) })

// apiClient sends requests with fixed headers, and a new Idempotency-Key unless one is fixed.
type apiClient struct {
	server *testServer
	header http.Header
}

type apiResponse struct {
	status int
	header http.Header
	body   []byte
}

// newClient returns a client without credentials.
func (s *testServer) newClient() apiClient {
	return apiClient{server: s, header: http.Header{}}
}

func (c apiClient) withHeader(name, value string) apiClient {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c apiClient) withToken(token string) apiClient {
	return c.withHeader("Authorization", "Bearer "+token)
}

func (c apiClient) get(t *testing.T, path string) apiResponse {
	t.Helper()
	return c.sendRequest(t, http.MethodGet, path, nil)
}

func (c apiClient) post(t *testing.T, path string, body any) apiResponse {
	t.Helper()
	return c.sendRequest(t, http.MethodPost, path, lo.Must(json.Marshal(body)))
}

func (c apiClient) put(t *testing.T, path string, body any) apiResponse {
	t.Helper()
	return c.sendRequest(t, http.MethodPut, path, lo.Must(json.Marshal(body)))
}

func (c apiClient) delete(t *testing.T, path string) apiResponse {
	t.Helper()
	return c.sendRequest(t, http.MethodDelete, path, nil)
}

// uploadFile posts content as the multipart part "file".
func (c apiClient) uploadFile(t *testing.T, path, fileName string, content []byte) apiResponse {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	lo.Must(lo.Must(writer.CreateFormFile("file", fileName)).Write(content))
	require.NoError(t, writer.Close())
	return c.withHeader("Content-Type", writer.FormDataContentType()).sendRequest(t, http.MethodPost, path, body.Bytes())
}

// sendRequest fails the test if the response of an API operation breaks the OpenAPI file.
func (c apiClient) sendRequest(t *testing.T, method, path string, body []byte) apiResponse {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.url+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", uuid.NewString())
	if len(body) > largeBodyBytes {
		// Without this, the server's rejection races with the reset of the connection that still sends the body.
		request.Header.Set("Expect", "100-continue")
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := apiResponse{status: httpResponse.StatusCode, header: httpResponse.Header, body: responseBody}
	validateResponse(t, request, response)
	return response
}

func validateResponse(t *testing.T, request *http.Request, response apiResponse) {
	t.Helper()
	route, _, err := getSpecRouter().FindRoute(request)
	if err != nil {
		return // A page or a probe.
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.status,
		Header:                 response.header,
		Body:                   io.NopCloser(bytes.NewReader(response.body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.header.Get("Content-Type") != "application/json"},
	}))
}
