// Package search normalises names for the community's filters and search, so
// that case, accents, spacing and punctuation do not matter.
package search

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	// ratioPattern matches a dilution such as 1+1, 1 : 50 or 1/1/100.
	ratioPattern = regexp.MustCompile(`\b\d+(?:[.,]\d+)?(?:\s*[+:/]\s*\d+(?:[.,]\d+)?)+`)
	ratioSymbols = strings.NewReplacer(":", "+", "/", "+", ",", ".")
	// segmentPattern splits "hp5 plus" into "hp", "5" and "plus".
	segmentPattern = regexp.MustCompile(`\pL+|\pN+`)
)

// BuildNameKey returns the filter key of a film or developer: "ID-11" gives "id11".
func BuildNameKey(name string) string {
	return strings.Join(segmentPattern.FindAllString(foldText(name), -1), "")
}

// BuildDilutionKey returns the filter key of a dilution: "1 : 50" gives "1+50".
func BuildDilutionKey(dilution string) string {
	ratios, remainder := extractRatios(dilution)
	return BuildNameKey(remainder) + strings.Join(ratios, " ")
}

// BuildTerms returns the tsvector literal that indexes a record. A name is
// indexed from each segment to its end ("hp5plus", "5plus", "plus"), so that a
// query word matches as a prefix wherever the user puts spaces or hyphens.
func BuildTerms(dilution string, names ...string) string {
	terms, remainder := extractRatios(dilution)
	for _, name := range slices.Concat(names, []string{remainder}) {
		segments := segmentPattern.FindAllString(foldText(name), -1)
		for index := range segments {
			terms = append(terms, strings.Join(segments[index:], ""))
		}
	}
	for index, term := range terms {
		terms[index] = quoteTerm(term)
	}
	return strings.Join(terms, " ")
}

// BuildQuery returns the tsquery literal that requires every word of text, or
// "" if it has none. A ratio matches exactly, so 1+1 does not find 1+100.
func BuildQuery(text string) string {
	ratios, remainder := extractRatios(text)
	var conditions []string
	for _, ratio := range ratios {
		conditions = append(conditions, quoteTerm(ratio))
	}
	for word := range strings.FieldsSeq(remainder) {
		if key := BuildNameKey(word); key != "" {
			conditions = append(conditions, quoteTerm(key)+":*")
		}
	}
	return strings.Join(conditions, " & ")
}

func extractRatios(text string) (ratios []string, remainder string) {
	remainder = ratioPattern.ReplaceAllStringFunc(foldText(text), func(ratio string) string {
		ratios = append(ratios, ratioSymbols.Replace(strings.Join(strings.Fields(ratio), "")))
		return " "
	})
	return ratios, remainder
}

// foldText uses canonical decomposition; the compatibility form can expand one
// character to 18, past PostgreSQL's size limits for terms and index keys.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
}

// quoteTerm needs no escaping: a term has only letters, digits, "+" and ".".
func quoteTerm(term string) string {
	return "'" + term + "'"
}
