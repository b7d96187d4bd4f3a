package demo

import "context"

func (s *salon) seedMessages(ctx context.Context) error {
	return nil
}
