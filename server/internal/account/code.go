package account

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/internal/database"
	"wetside/server/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	codeValueCount  = 1_000_000
	maxCodeAttempts = 5
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// IssueCode replaces the code of email and returns the new one.
func IssueCode(tx *gorm.DB, secret []byte, email string, expiresAt time.Time) (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", value)
	stored := signInCode{Email: email, CodeHash: hashCode(secret, email, code), ExpiresAt: expiresAt}
	return code, tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error
}

// redeemCode counts one attempt and deletes the code if it matches. The update
// locks the row, so concurrent attempts cannot exceed the limit. Commit tx after
// a mismatch too, or the attempt is not counted.
func redeemCode(tx *gorm.DB, secret []byte, email, code string) (isValid bool, err error) {
	var stored signInCode
	err = tx.Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND attempt_count < ? AND expires_at > ?
		RETURNING email, code_hash`, email, maxCodeAttempts, database.Now()).Scan(&stored).Error
	if err != nil || !hmac.Equal(stored.CodeHash, hashCode(secret, email, code)) {
		return false, err
	}
	return true, tx.Delete(&stored).Error
}

// hashCode is keyed, because an unkeyed hash of six digits is trivial to reverse.
func hashCode(secret []byte, email, code string) []byte {
	hash := hmac.New(sha256.New, secret)
	hash.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return hash.Sum(nil)
}

func composeCodeMail(email, code string, language *string) mail.Message {
	minutes := int(codeLifetime.Minutes())
	if language != nil && strings.HasPrefix(strings.ToLower(*language), "de") {
		return mail.Message{
			To:      email,
			Subject: code + " ist dein Wetside-Anmeldecode",
			Body: fmt.Sprintf("Gib diesen Code in Wetside ein, um dich anzumelden:\n\n%s\n\n"+
				"Er gilt %d Minuten. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n", code, minutes),
		}
	}
	return mail.Message{
		To:      email,
		Subject: code + " is your Wetside sign-in code",
		Body: fmt.Sprintf("Enter this code in Wetside to sign in:\n\n%s\n\n"+
			"It works for %d minutes. If you didn't ask for it, you can ignore this email.\n", code, minutes),
	}
}
