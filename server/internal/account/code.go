package account

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/internal/database"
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
