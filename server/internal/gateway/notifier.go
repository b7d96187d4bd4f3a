// Package gateway is the production messaging.Notifier. It posts signed JSON to an HTTP gateway, which
// adapts it to a WhatsApp and SMS provider. docs/messaging.md specifies the protocol.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/clock"
	"kavua/server/internal/messaging"
)

const (
	maxResponseBytes = 64 << 10
	// maxIdleConnections lets every send worker reuse its connection.
	maxIdleConnections = 40
)

type Notifier struct {
	url        string
	secret     string
	clock      clock.Clock
	httpClient *http.Client
}

type sendRequest struct {
	MessageID  uuid.UUID          `json:"messageId"`
	Channel    api.MessageChannel `json:"channel"`
	To         string             `json:"to"`
	Type       api.MessageType    `json:"type"`
	Language   api.Language       `json:"language"`
	Body       string             `json:"body"`
	Parameters map[string]string  `json:"parameters"`
}

type sendResponse struct {
	ProviderID string            `json:"providerId"`
	Status     api.MessageStatus `json:"status"`
}

// NewNotifier returns a Notifier that follows no redirect, so that codes and links reach only url.
func NewNotifier(url, secret string, clock clock.Clock) *Notifier {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	rejectRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Notifier{url: url, secret: secret, clock: clock, httpClient: &http.Client{Transport: transport, CheckRedirect: rejectRedirect}}
}

// Send never puts the response body in its error, because a gateway can echo the message there.
func (n *Notifier) Send(ctx context.Context, notification messaging.Notification) (messaging.SendResult, error) {
	request, err := n.newSignedRequest(ctx, sendRequest(notification))
	if err != nil {
		return messaging.SendResult{}, err
	}
	response, err := n.httpClient.Do(request)
	if err != nil {
		return messaging.SendResult{}, fmt.Errorf("post to gateway: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return messaging.SendResult{}, fmt.Errorf("gateway responded with status %d", response.StatusCode)
	}
	var result sendResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return messaging.SendResult{}, fmt.Errorf("decode gateway response: %w", err)
	}
	if !messaging.IsProviderStatus(result.Status) {
		return messaging.SendResult{}, fmt.Errorf("gateway response has status %.20q, expected sent, delivered or failed", result.Status)
	}
	if result.ProviderID != "" && !messaging.IsValidProviderID(result.ProviderID) {
		return messaging.SendResult{}, fmt.Errorf("gateway response has providerId %.20q, expected up to 500 printable ASCII characters", result.ProviderID)
	}
	return messaging.SendResult(result), nil
}

func (n *Notifier) newSignedRequest(ctx context.Context, payload sendRequest) (*http.Request, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode message %s: %w", payload.MessageID, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, n.url, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create gateway request: %w", err)
	}
	timestamp := strconv.FormatInt(n.clock.Now().Unix(), 10)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Kavua-Timestamp", timestamp)
	request.Header.Set("Kavua-Signature", messaging.SignPayload(n.secret, timestamp, body))
	return request, nil
}
