package demo

import "context"

func (s *salon) seedWaitlist(ctx context.Context) error {
	return nil
}
