package demo

import "context"

func (s *salon) seedRegister(ctx context.Context) error {
	return nil
}
