package search

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNameKeyIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	assert.Equal(t, "cafenolcm2", BuildNameKey(" CAFÉNOL C-M (2)"))
}

func TestDilutionKeyIgnoresTheSeparator(t *testing.T) {
	for _, dilution := range []string{"1+50", "1:50", "1 / 50", " 1 + 50 "} {
		assert.Equal(t, "1+50", BuildDilutionKey(dilution), dilution)
	}
}

func TestDilutionKeyKeepsDifferentRatiosApart(t *testing.T) {
	assert.NotEqual(t, BuildDilutionKey("1+1+100"), BuildDilutionKey("11+100"))
}

func TestDilutionKeyAcceptsADecimalComma(t *testing.T) {
	assert.Equal(t, BuildDilutionKey("1+1.5"), BuildDilutionKey("1:1,5"))
}

func TestQueryContainsNoOperatorOfTheUser(t *testing.T) {
	assert.Equal(t, "'a' & 'b'", BuildQuery(`!a' | \b:* &`))
}
