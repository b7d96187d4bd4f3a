package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/messaging"
)

// RequestCode queues a one-time code without looking the address up, so it reveals no account.
func (s *Service) RequestCode(ctx context.Context, requester auth.Requester, input api.CodeRequestInput) error {
	address, err := contact.ParseAddress("address", input.Address)
	if err != nil {
		return err
	}
	target := auth.CodeTarget{Address: address, Purpose: string(input.Purpose)}
	return auth.RequestCode(ctx, s.db, requester, target, func(tx *database.Tx, codeID uuid.UUID) error {
		return messaging.QueueCode(ctx, tx, messaging.CodeMessage{CodeID: codeID, Address: address, Language: requester.Language})
	})
}

// VerifyCode signs in whoever received the code, and creates their user if the address is new.
func (s *Service) VerifyCode(ctx context.Context, input api.CodeVerificationInput) (api.SessionGrant, error) {
	return s.signInWithCode(ctx, input, api.CodePurposeSignIn, nil)
}

// ResetPassword sets a new password, revokes the user's sessions and grants a new one.
func (s *Service) ResetPassword(ctx context.Context, input api.PasswordResetInput) (api.SessionGrant, error) {
	verification := api.CodeVerificationInput{Address: input.Address, Code: input.Code}
	return s.signInWithCode(ctx, verification, api.CodePurposePasswordReset, &input.Password)
}

// VerifyEmail keeps the password and sessions: the actor has proved that they hold both the account
// and the address.
func (s *Service) VerifyEmail(ctx context.Context, actor auth.Actor, code string) error {
	user, err := s.getUser(ctx, actor)
	if err != nil {
		return err
	}
	return s.runWithCode(ctx, user.Address, api.CodePurposeEmailVerification, code, func(tx *database.Tx) error {
		return tx.MarkUserVerified(ctx, store.MarkUserVerifiedParams{ID: user.ID, Address: user.Address})
	})
}

// runWithCode is auth.RedeemCode for a function without a result.
func (s *Service) runWithCode(ctx context.Context, address string, purpose api.CodePurpose, code string, run func(tx *database.Tx) error) error {
	target := auth.CodeTarget{Address: address, Purpose: string(purpose)}
	_, err := auth.RedeemCode(ctx, s.db, target, code, func(tx *database.Tx) (struct{}, error) { return struct{}{}, run(tx) })
	return err
}

func (s *Service) signInWithCode(ctx context.Context, input api.CodeVerificationInput, purpose api.CodePurpose, newPassword *string) (api.SessionGrant, error) {
	address, err := contact.ParseAddress("address", input.Address)
	if err != nil {
		return api.SessionGrant{}, err
	}
	target := auth.CodeTarget{Address: address, Purpose: string(purpose)}
	return auth.RedeemCode(ctx, s.db, target, input.Code, func(tx *database.Tx) (api.SessionGrant, error) {
		user, err := tx.GetOrCreateUser(ctx, store.GetOrCreateUserParams{Address: address, CreatedAt: tx.Now})
		if err != nil {
			return api.SessionGrant{}, fmt.Errorf("get or create user: %w", err)
		}
		// Someone else may have registered an address that nobody has verified.
		if !user.IsVerified || newPassword != nil {
			if user, err = s.replaceCredentials(ctx, tx, user.ID, newPassword); err != nil {
				return api.SessionGrant{}, err
			}
		}
		joinedBusinessIDs, err := acceptInvitations(ctx, tx, user.ID, address)
		if err != nil {
			return api.SessionGrant{}, err
		}
		if len(joinedBusinessIDs) > 0 {
			user.LastBusinessID = &joinedBusinessIDs[0]
		}
		return grantSession(ctx, tx, user)
	})
}

// replaceCredentials marks the user verified, revokes their sessions and sets their password, or
// removes it if newPassword is nil.
func (s *Service) replaceCredentials(ctx context.Context, tx *database.Tx, userID uuid.UUID, newPassword *string) (user store.User, err error) {
	var passwordHash []byte
	if newPassword != nil {
		if passwordHash, err = s.hashPassword(*newPassword); err != nil {
			return store.User{}, err
		}
	}
	if err := tx.DeleteUserSessions(ctx, userID); err != nil {
		return store.User{}, fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	if err := refreshSockets(ctx, tx, userID); err != nil {
		return store.User{}, err
	}
	return tx.VerifyUser(ctx, store.VerifyUserParams{ID: userID, PasswordHash: passwordHash})
}
