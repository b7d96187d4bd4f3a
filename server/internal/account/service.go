// Package account signs users up, in and out, and manages their own account.
package account

import (
	"sync"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"kavua/server/internal/database"
)

type Service struct {
	db         *database.DB
	bcryptCost int
	// getDummyHash gives an unknown address the same response time as a wrong password.
	getDummyHash func() []byte
}

func NewService(db *database.DB, bcryptCost int) *Service {
	getDummyHash := sync.OnceValue(func() []byte { return lo.Must(bcrypt.GenerateFromPassword(nil, bcryptCost)) })
	return &Service{db: db, bcryptCost: bcryptCost, getDummyHash: getDummyHash}
}
