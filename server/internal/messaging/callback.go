package messaging

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
)

// maxCallbackAge bounds the replay of a recorded callback.
const maxCallbackAge = 5 * time.Minute

var ErrInvalidSignature = apperror.New(apperror.KindUnauthenticated, "invalid_signature")

// Callback is a request from the gateway that has not been verified.
type Callback struct {
	Timestamp string
	Signature string
	Body      io.Reader
}

// SignPayload returns the signature of a request to or from the gateway.
func SignPayload(secret, timestamp string, body []byte) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "."))
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}

// IsProviderStatus reports whether a gateway can report status.
func IsProviderStatus(status api.MessageStatus) bool {
	return status == api.MessageStatusSent || status == api.MessageStatusDelivered || status == api.MessageStatusFailed
}

// ApplyStatusCallback stores a delivery report. A WhatsApp failure queues the SMS, once.
func (s *Service) ApplyStatusCallback(ctx context.Context, callback Callback) error {
	var report api.GatewayStatus
	if err := s.decodeCallback(callback, &report); err != nil {
		return err
	}
	switch {
	case report.MessageID == uuid.Nil:
		return apperror.NewFieldError("messageId", "required", nil)
	case !report.Channel.Valid():
		return apperror.NewFieldError("channel", "invalid", nil)
	case !IsProviderStatus(report.Status):
		return apperror.NewFieldError("status", "invalid", nil)
	}
	return s.updateDelivery(ctx, report.MessageID, func(current delivery) delivery { return current.applyStatus(report.Channel, report.Status) })
}

func (s *Service) decodeCallback(callback Callback, payload any) error {
	body, err := io.ReadAll(callback.Body)
	if err != nil {
		return fmt.Errorf("read callback body: %w", err)
	}
	expectedSignature := SignPayload(s.config.GatewaySecret, callback.Timestamp, body)
	if s.config.GatewaySecret == "" || !hmac.Equal([]byte(expectedSignature), []byte(callback.Signature)) {
		return ErrInvalidSignature
	}
	seconds, err := strconv.ParseInt(callback.Timestamp, 10, 64)
	if err != nil || s.db.Now().Sub(time.Unix(seconds, 0)).Abs() > maxCallbackAge {
		return ErrInvalidSignature
	}
	if json.Unmarshal(body, payload) != nil {
		return apperror.ErrInvalidInput
	}
	return nil
}
