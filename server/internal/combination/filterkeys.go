package combination

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"wetside/server/internal/search"
)

// UpdateFilterKeys applies the catalogue's aliases to the film and developer
// keys of records that were saved before those aliases applied.
func UpdateFilterKeys(db *gorm.DB) error {
	aliases, err := search.LoadAliases()
	if err != nil {
		return fmt.Errorf("load aliases: %w", err)
	}
	for column, keys := range map[string]search.ProductKeys{"film_key": aliases.FilmKeys, "developer_key": aliases.DeveloperKeys} {
		keysJSON, err := json.Marshal(keys)
		if err != nil {
			return err
		}
		err = db.Exec(fmt.Sprintf(`
			UPDATE combinations SET %[1]s = spelling.value
			FROM jsonb_each_text(?::jsonb) AS spelling
			WHERE %[1]s = spelling.key AND spelling.key <> spelling.value`, column), string(keysJSON)).Error
		if err != nil {
			return fmt.Errorf("update %s: %w", column, err)
		}
	}
	return nil
}
