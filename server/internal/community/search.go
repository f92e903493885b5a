package community

import (
	"gorm.io/gorm"

	"wetside/server/internal/search"
)

const (
	sampleSize = 1000
	// minFrequentMatchCount is where, at 100,000 records, filling a page from the
	// sort's index reads as many rows as fetching every match.
	minFrequentMatchCount = 15
)

// selectSearchMatches returns a query for the shared records that match text.
//
// PostgreSQL assumes that words are independent, so it expects "kodak hp5" to be
// frequent and walks the sort's whole index to find nothing. A sample decides
// instead, and a rare search is confined to the search index.
func selectSearchMatches(tx *gorm.DB, text *string) (*gorm.DB, error) {
	if text == nil {
		return tx, nil
	}
	terms := search.BuildQuery(*text)
	if terms == "" {
		return tx, nil
	}
	var matchCount int
	err := tx.Raw(`
		SELECT count(*)
		FROM (SELECT search_terms FROM combinations WHERE shared ORDER BY first_shared_at DESC LIMIT ?) AS sample
		WHERE search_terms @@ ?::tsquery`, sampleSize, terms).Scan(&matchCount).Error
	if matchCount >= minFrequentMatchCount {
		return tx.Where("search_terms @@ ?::tsquery", terms), err
	}
	// OFFSET 0 makes PostgreSQL plan the subquery without the outer order and limit.
	return tx.Table(`(SELECT * FROM combinations WHERE shared AND search_terms @@ ?::tsquery OFFSET 0) AS combinations`, terms), err
}
