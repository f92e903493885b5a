package combination

import (
	"fmt"

	"github.com/go-json-experiment/json"
)

// childColumns replaces GORM's Preload, which costs a query for each kind of
// child and more processor time than the rest of a request.
const childColumns = `
	(SELECT json_agg(variation ORDER BY position) FROM (
		SELECT id, position, temp_c, seconds, computed, published
		FROM variations WHERE combination_id = combinations.id
	) AS variation) AS variations,
	(SELECT json_agg(step ORDER BY position) FROM (
		SELECT id, position, name, kind, seconds, use_agitation, agitation_scheme_id, temp_c, temp_c_max, note
		FROM steps WHERE combination_id = combinations.id
	) AS step) AS steps,
	(SELECT json_agg(json_build_object('id', id, 'status', status, 'width', width, 'height', height) ORDER BY created_at)
		FROM photos WHERE combination_id = combinations.id
	) AS photos,
	(SELECT display_name FROM users WHERE users.id = owner_id) AS author_name`

// Children is a list that childColumns selects as JSON.
type Children[Child any] []Child

// Scan implements sql.Scanner. It decodes with the mirror of encoding/json/v2,
// because encoding/json would take a third of the server's time for a page.
func (c *Children[Child]) Scan(column any) error {
	switch content := column.(type) {
	case nil:
		*c = nil
		return nil
	case []byte:
		return json.Unmarshal(content, c)
	default:
		return fmt.Errorf("column has type %T, expected []byte", column)
	}
}
