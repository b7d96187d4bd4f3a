package auth

import (
	"context"
	"encoding/hex"
	"fmt"
	"net/netip"
	"time"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var ErrRateLimited = apperror.New(apperror.KindRateLimited, "rate_limited")

// RateLimit allows MaxCount requests per subject in a fixed window. Replicas share its counters.
type RateLimit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

var (
	codesPerAddress       = RateLimit{Name: "code_address", MaxCount: 6, Window: time.Hour}
	codesPerIPAddress     = RateLimit{Name: "code_ip", MaxCount: 60, Window: time.Hour}
	PasswordsPerAddress   = RateLimit{Name: "password_address", MaxCount: 10, Window: 15 * time.Minute}
	PasswordsPerIPAddress = RateLimit{Name: "password_ip", MaxCount: 100, Window: 15 * time.Minute}
)

// Consume counts one request, and returns ErrRateLimited past the limit. It runs outside the caller's
// transaction, so that a failed request stays counted.
func (l RateLimit) Consume(ctx context.Context, db *database.DB, subject string) error {
	now := db.Now()
	requestCount, err := db.IncrementRateLimitCounter(ctx, store.IncrementRateLimitCounterParams{Key: l.getKey(subject), ExpiresAt: now.Add(l.Window), Now: now})
	if err != nil {
		return fmt.Errorf("increment rate limit %s: %w", l.Name, err)
	}
	if requestCount > l.MaxCount {
		return ErrRateLimited.WithData(apperror.Data{"Limit": l.MaxCount, "Minutes": l.Window.Minutes()})
	}
	return nil
}

// Release reverses one Consume, for a limit that only failures should count toward.
func (l RateLimit) Release(ctx context.Context, db *database.DB, subject string) error {
	return db.DecrementRateLimitCounter(ctx, l.getKey(subject))
}

// getKey hashes subject, so that the counters hold no phone number or email address. An IPv6 address
// counts as its /64 network, all of which one subscriber can use.
func (l RateLimit) getKey(subject string) string {
	if address, err := netip.ParseAddr(subject); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, 64).Masked().String()
	}
	return l.Name + ":" + hex.EncodeToString(HashToken(subject))
}
