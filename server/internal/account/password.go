package account

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var ErrWrongCredentials = apperror.New(apperror.KindUnauthenticated, "wrong_credentials")

// SignUp creates a user whose email is not verified yet, and signs them in.
func (s *Service) SignUp(ctx context.Context, requester auth.Requester, input api.SignUpInput) (api.SessionGrant, error) {
	email, err := contact.ParseEmail("email", input.Email)
	if err != nil {
		return api.SessionGrant{}, err
	}
	if err := auth.PasswordsPerIPAddress.Consume(ctx, s.db, requester.IPAddress); err != nil {
		return api.SessionGrant{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return api.SessionGrant{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.SessionGrant, error) {
		user, err := tx.CreateUser(ctx, store.CreateUserParams{Address: email, PasswordHash: passwordHash, CreatedAt: tx.Now})
		if database.IsUniqueViolation(err) {
			return api.SessionGrant{}, apperror.NewFieldError("email", "email_taken", nil)
		}
		if err != nil {
			return api.SessionGrant{}, fmt.Errorf("create user: %w", err)
		}
		return grantSession(ctx, tx, user)
	})
}

// SignIn returns ErrWrongCredentials alike for an unknown email and a wrong password.
func (s *Service) SignIn(ctx context.Context, requester auth.Requester, input api.SignInInput) (api.SessionGrant, error) {
	address, err := contact.ParseAddress("email", input.Email)
	if err != nil {
		return api.SessionGrant{}, err
	}
	user, err := s.verifyPassword(ctx, requester, address, input.Password)
	if err != nil {
		return api.SessionGrant{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.SessionGrant, error) {
		// A concurrent password change has revoked the user's sessions, and must revoke this one too.
		lockedUser, err := tx.LockUser(ctx, user.ID)
		if err != nil {
			return api.SessionGrant{}, fmt.Errorf("lock user %s: %w", user.ID, err)
		}
		if !bytes.Equal(lockedUser.PasswordHash, user.PasswordHash) {
			return api.SessionGrant{}, ErrWrongCredentials
		}
		return grantSession(ctx, tx, lockedUser)
	})
}

// ChangePassword sets the user's password and revokes their other sessions. A user who has a password
// must send it.
func (s *Service) ChangePassword(ctx context.Context, actor auth.Actor, requester auth.Requester, input api.PasswordChangeInput) error {
	user, err := s.getUser(ctx, actor)
	if err != nil {
		return err
	}
	if user.PasswordHash != nil {
		if err := s.confirmPassword(ctx, requester, user, "currentPassword", lo.FromPtr(input.CurrentPassword)); err != nil {
			return err
		}
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return err
	}
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := lockSessionUser(ctx, tx, actor); err != nil {
			return err
		}
		if err := tx.UpdatePassword(ctx, store.UpdatePasswordParams{ID: user.ID, PasswordHash: passwordHash}); err != nil {
			return fmt.Errorf("update password of user %s: %w", user.ID, err)
		}
		if err := tx.DeleteOtherSessions(ctx, store.DeleteOtherSessionsParams{UserID: user.ID, TokenHash: actor.TokenHash}); err != nil {
			return fmt.Errorf("delete other sessions of user %s: %w", user.ID, err)
		}
		return refreshSockets(ctx, tx, user.ID)
	})
}

// confirmPassword reports a signed-in user's wrong password at fieldPath, since a 401 would sign them out.
func (s *Service) confirmPassword(ctx context.Context, requester auth.Requester, user store.User, fieldPath, password string) error {
	_, err := s.verifyPassword(ctx, requester, user.Address, password)
	if errors.Is(err, ErrWrongCredentials) {
		return apperror.NewFieldError(fieldPath, "wrong_password", nil)
	}
	return err
}

// verifyPassword counts the attempt before it compares, so that concurrent attempts cannot exceed the
// rate limits, and releases it on success.
func (s *Service) verifyPassword(ctx context.Context, requester auth.Requester, address, password string) (store.User, error) {
	if err := auth.PasswordsPerIPAddress.Consume(ctx, s.db, requester.IPAddress); err != nil {
		return store.User{}, err
	}
	if err := auth.PasswordsPerAddress.Consume(ctx, s.db, address); err != nil {
		return store.User{}, err
	}
	user, err := s.db.GetUserByAddress(ctx, address)
	if err != nil && !database.IsNotFound(err) {
		return store.User{}, fmt.Errorf("get user: %w", err)
	}
	if user.PasswordHash == nil {
		_ = bcrypt.CompareHashAndPassword(s.getDummyHash(), []byte(password))
		return store.User{}, ErrWrongCredentials
	}
	if bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) != nil {
		return store.User{}, ErrWrongCredentials
	}
	return user, errors.Join(
		auth.PasswordsPerIPAddress.Release(ctx, s.db, requester.IPAddress),
		auth.PasswordsPerAddress.Release(ctx, s.db, address),
	)
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return nil, apperror.NewFieldError("password", "password_too_long", nil)
	}
	return hash, err
}
