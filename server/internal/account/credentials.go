package account

import (
	"fmt"
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"mealjot/server/internal/apperror"
)

// bcrypt refuses to hash a longer password, and ignores the excess when it compares one.
const maxPasswordBytes = 72

// A pasted address can include invisible characters, such as a zero-width space or a direction mark.
var formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) (string, error) {
	normalized := norm.NFC.String(strings.ToLower(strings.TrimSpace(formatCharacterPattern.ReplaceAllString(email, ""))))
	address, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	if err != nil || address.Address != normalized || !strings.Contains(domain, ".") {
		return "", apperror.New(apperror.InvalidRequest, "email is not a valid address", "email")
	}
	return normalized, nil
}

func (s *Service) hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.New(apperror.InvalidRequest, "password exceeds 72 bytes", "password")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// matchesPassword takes as long for an empty passwordHash as for a real one, so that the
// response time does not reveal whether an account exists.
func (s *Service) matchesPassword(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		_, _ = s.hashPassword(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
