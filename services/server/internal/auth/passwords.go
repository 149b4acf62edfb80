package auth

import (
	"crypto/rand"
	"fmt"
	"math/big"

	"golang.org/x/crypto/bcrypt"
)

// ProductionHashCost is the bcrypt cost of a production server.
const ProductionHashCost = 11

const (
	generatedPasswordLength = 12
	// passwordAlphabet omits the look-alikes i, l, 1, o and 0. It is lower case, so that typing
	// needs no shift key.
	passwordAlphabet = "abcdefghjkmnpqrstuvwxyz23456789"
)

// Password is a password with its bcrypt hash. PlainText is never stored, queued or logged.
type Password struct {
	PlainText string
	Hash      string
}

// GeneratePassword returns a random password.
func (s *Service) GeneratePassword() (Password, error) {
	characters := make([]byte, generatedPasswordLength)
	for index := range characters {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(passwordAlphabet))))
		if err != nil {
			return Password{}, fmt.Errorf("generate password: %w", err)
		}
		characters[index] = passwordAlphabet[alphabetIndex.Int64()]
	}
	return s.HashPassword(string(characters))
}

// HashPassword returns plainText with its hash.
func (s *Service) HashPassword(plainText string) (Password, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(plainText), s.HashCost)
	if err != nil {
		return Password{}, fmt.Errorf("hash password: cost=%d: %w", s.HashCost, err)
	}
	return Password{PlainText: plainText, Hash: string(hash)}, nil
}

func matchesHash(plainText, hash string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(plainText)) == nil
}
