package combination

import (
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/search"
)

// ErrNotOwner rejects a write to a row of the catalogue or of another member.
var ErrNotOwner = apierror.New(api.ErrorCodeForbidden, "id belongs to another owner")

// indexedRecord adds the columns that only the community's queries use.
type indexedRecord struct {
	Record       Record `gorm:"embedded"`
	FilmKey      string
	DeveloperKey string
	DilutionKey  string
	SearchTerms  string
}

func (indexedRecord) TableName() string { return Record{}.TableName() }

// Save creates or replaces records with their variations and steps. It leaves
// sharing, ratings and photos as they are, and returns ErrNotOwner if an id is
// stored with another owner.
func Save(tx *gorm.DB, records ...Record) error {
	if len(records) == 0 {
		return nil
	}
	aliases, err := search.LoadAliases()
	if err != nil {
		return fmt.Errorf("load aliases: %w", err)
	}
	rows := convertAll(records, func(record Record) indexedRecord { return buildIndexedRecord(record, aliases) })
	if err := upsertOwned(tx, Record{}.TableName(), rows); err != nil {
		return err
	}

	var variations []Variation
	var steps []Step
	for _, record := range records {
		for index, variation := range record.Variations {
			variation.CombinationID, variation.Position = record.ID, index
			variations = append(variations, variation)
		}
		for _, step := range record.Steps {
			step.CombinationID = record.ID
			steps = append(steps, step)
		}
	}
	ids := convertAll(records, func(record Record) uuid.UUID { return record.ID })
	err = tx.Exec(`
		WITH deleted AS (DELETE FROM variations WHERE combination_id IN @ids)
		DELETE FROM steps WHERE combination_id IN @ids`, map[string]any{"ids": ids}).Error
	if err != nil {
		return fmt.Errorf("delete variations and steps: %w", err)
	}
	if err := insertRows(tx, variations); err != nil {
		return fmt.Errorf("insert variations: %w", err)
	}
	if err := insertRows(tx, steps); err != nil {
		return fmt.Errorf("insert steps: %w", err)
	}
	return nil
}

// SaveTombstone replaces a record by a tombstone with the given version: it is
// unshared, and its text, variations, steps and photos are removed.
func SaveTombstone(tx *gorm.DB, version Version) error {
	version.Deleted = true
	// Unsharing comes first because a constraint forbids a shared tombstone.
	err := tx.Exec(`UPDATE combinations SET shared = false WHERE id = ? AND owner_id = ? AND shared`, version.ID, version.OwnerID).Error
	if err != nil {
		return err
	}
	if err := Save(tx, Record{Version: version, Format: api.FilmFormatOther, Process: api.ProcessBw}); err != nil {
		return err
	}
	return tx.Where("combination_id = ?", version.ID).Delete(&Photo{}).Error
}

// SaveSchemes creates or replaces schemes. It returns ErrNotOwner if an id is
// stored with another owner.
func SaveSchemes(tx *gorm.DB, schemes ...Scheme) error {
	return upsertOwned(tx, Scheme{}.TableName(), schemes)
}

func buildIndexedRecord(record Record, aliases search.Aliases) indexedRecord {
	names := append(aliases.ListNames(record.Film, record.Developer), record.Film, record.Manufacturer, record.Developer, strconv.Itoa(record.EI))
	return indexedRecord{
		Record:       record,
		FilmKey:      aliases.FilmKeys.BuildFilterKey(record.Film),
		DeveloperKey: aliases.DeveloperKeys.BuildFilterKey(record.Developer),
		DilutionKey:  search.BuildDilutionKey(record.Dilution),
		SearchTerms:  search.BuildTerms(record.Dilution, names...),
	}
}

// upsertOwned checks the owner in the statement itself, so the check also holds
// when two members create the same id at once.
func upsertOwned[Row any](tx *gorm.DB, table string, rows []Row) error {
	sameOwner := clause.Expr{SQL: table + ".owner_id IS NOT DISTINCT FROM excluded.owner_id"}
	upsert := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{sameOwner}},
	}).Create(rows)
	switch {
	case upsert.Error != nil && !errors.Is(upsert.Error, gorm.ErrEmptySlice):
		return fmt.Errorf("upsert %s: %w", table, upsert.Error)
	case upsert.RowsAffected < int64(len(rows)):
		return ErrNotOwner
	}
	return nil
}

// insertRows accepts an empty list, which GORM's Create does not.
func insertRows[Row any](tx *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return tx.Create(rows).Error
}
