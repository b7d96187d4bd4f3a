package demo

import "context"

func (s *salon) seedClientFiles(ctx context.Context) error {
	return nil
}
