package auth

import (
	"crypto/rand"
	"crypto/sha256"
)

// GenerateToken returns a random token of at least 128 bits, and the hash to store in its place.
func GenerateToken() (token string, hash []byte) {
	token = rand.Text()
	return token, HashToken(token)
}

func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
