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

// maxPrefixLength bounds the index. The rest of a longer query word is ignored.
const maxPrefixLength = 8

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
// query word matches wherever the user puts spaces or hyphens.
//
// Every prefix is a term of its own. PostgreSQL can skip through the rows of
// exact terms, but reads every row of each word in a prefix query.
func BuildTerms(dilution string, names ...string) string {
	terms, remainder := extractRatios(dilution)
	// The parts of a ratio are names too, so that "1+" finds it while it is typed.
	ratioParts := segmentPattern.FindAllString(strings.Join(terms, " "), -1)
	for _, text := range slices.Concat(names, ratioParts, []string{remainder}) {
		segments := segmentPattern.FindAllString(foldText(text), -1)
		for index := range segments {
			terms = append(terms, listPrefixes(strings.Join(segments[index:], ""))...)
		}
	}
	slices.Sort(terms)
	return joinTerms(slices.Compact(terms), " ")
}

// BuildQuery returns the tsquery literal that requires every word of text, or
// "" if it has none. A ratio matches exactly, so 1+1 does not find 1+100.
func BuildQuery(text string) string {
	terms, remainder := extractRatios(text)
	for word := range strings.FieldsSeq(remainder) {
		if prefixes := listPrefixes(BuildNameKey(word)); len(prefixes) > 0 {
			terms = append(terms, prefixes[len(prefixes)-1])
		}
	}
	return joinTerms(terms, " & ")
}

// listPrefixes returns the prefixes of key up to maxPrefixLength, shortest first.
func listPrefixes(key string) []string {
	characters := []rune(key)
	prefixes := make([]string, min(len(characters), maxPrefixLength))
	for index := range prefixes {
		prefixes[index] = string(characters[:index+1])
	}
	return prefixes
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

// joinTerms needs no escaping: a term has only letters, digits, "+" and ".".
func joinTerms(terms []string, separator string) string {
	if len(terms) == 0 {
		return ""
	}
	return "'" + strings.Join(terms, "'"+separator+"'") + "'"
}
