package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func setRequiredVariables(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SMTP_URL", "MAIL_FROM", "S3_ENDPOINT", "S3_BUCKET", "AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"} {
		t.Setenv(name, "value")
	}
	t.Setenv("PUBLIC_URL", "https://wetside.test/")
	t.Setenv("JWT_SECRET", strings.Repeat("s", minJWTSecretBytes))
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	setRequiredVariables(t)

	settings, err := Load()

	require.NoError(t, err)
	assert.Equal(t, "https://wetside.test", settings.PublicURL)
}

func TestInvalidSettingIsNamedInTheError(t *testing.T) {
	for _, test := range []struct{ name, value, expected string }{
		{"JWT_SECRET", "", "JWT_SECRET"},
		{"JWT_SECRET", "short", "JWT_SECRET"},
		{"PUBLIC_URL", "wetside.test", "PUBLIC_URL"},
		{"RATE_LIMIT_REPORTS_PER_HOUR", "0", "RATE_LIMIT_"},
	} {
		t.Run(test.name+"="+test.value, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(test.name, test.value)

			_, err := Load()

			assert.ErrorContains(t, err, test.expected)
		})
	}
}
