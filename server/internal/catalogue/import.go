package catalogue

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/revision"
)

// errUnchanged rolls back an import that wrote nothing but its revision.
var errUnchanged = errors.New("catalogue is unchanged")

// ImportResult counts the records of an import.
type ImportResult struct {
	SavedCount   int
	RetiredCount int
	// SkippedCount is the number of records that a curator has taken over.
	SkippedCount int
}

// Import makes the stored catalogue equal snapshot in one transaction, except
// for the records that a curator has added, edited or retired. It first applies
// the catalogue's aliases to the members' records.
func Import(ctx context.Context, db *gorm.DB, snapshot importer.Snapshot) (ImportResult, error) {
	if err := combination.UpdateFilterKeys(db.WithContext(ctx)); err != nil {
		return ImportResult{}, err
	}
	var result ImportResult
	err := database.Transact(ctx, db, func(tx *gorm.DB) error {
		nextRevision, err := revision.Advance(tx, revision.CatalogueScope)
		if err != nil {
			return err
		}
		isReferenceChanged, err := importReference(tx, nextRevision, snapshot.Reference)
		if err != nil {
			return fmt.Errorf("import reference: %w", err)
		}
		if result, err = importRecords(tx, nextRevision, snapshot.Items); err != nil {
			return fmt.Errorf("import records: %w", err)
		}
		if !isReferenceChanged && result.SavedCount+result.RetiredCount == 0 {
			return errUnchanged
		}
		return nil
	})
	if errors.Is(err, errUnchanged) {
		return result, nil
	}
	return result, err
}

func importReference(tx *gorm.DB, nextRevision int64, reference api.CatalogueReference) (isChanged bool, err error) {
	stored, err := GetReference(tx)
	if err != nil {
		return false, err
	}
	// A scheme that left the tables stays, because members' records can use it.
	for _, scheme := range stored.Schemes {
		if !slices.ContainsFunc(reference.Schemes, func(other api.CatalogueScheme) bool { return other.ID == scheme.ID }) {
			reference.Schemes = append(slices.Clip(reference.Schemes), scheme)
		}
	}
	if reflect.DeepEqual(stored, reference) {
		return false, nil
	}

	schemes := make([]combination.Scheme, len(reference.Schemes))
	for index, scheme := range reference.Schemes {
		schemes[index] = buildScheme(scheme, nextRevision)
	}
	if err := combination.SaveSchemes(tx, schemes...); err != nil {
		return false, err
	}
	return true, tx.Save(&storedReference{IsSingleton: true, Content: reference, Revision: nextRevision}).Error
}

func importRecords(tx *gorm.DB, nextRevision int64, items []api.Combination) (ImportResult, error) {
	storedHashes, err := loadContentHashes(tx)
	if err != nil {
		return ImportResult{}, err
	}
	storedIDs, err := findStoredIDs(tx, items)
	if err != nil {
		return ImportResult{}, err
	}

	var result ImportResult
	var records []combination.Record
	var markers []importedRecord
	for _, item := range items {
		hash, err := computeContentHash(item)
		if err != nil {
			return ImportResult{}, err
		}
		storedHash, followsTables := storedHashes[item.ID]
		delete(storedHashes, item.ID)
		switch {
		case storedIDs[item.ID] && !followsTables:
			result.SkippedCount++
		case hash != storedHash:
			record := buildRecord(item, nextRevision)
			if followsTables {
				record.UpdatedAt = database.Now()
			}
			records = append(records, record)
			markers = append(markers, importedRecord{CombinationID: item.ID, ContentHash: hash})
		}
	}
	// What remains in storedHashes is absent from the tables.
	maps.DeleteFunc(storedHashes, func(_ uuid.UUID, hash string) bool { return hash == "" })
	for id := range storedHashes {
		markers = append(markers, importedRecord{CombinationID: id})
	}
	result.SavedCount, result.RetiredCount = len(records), len(storedHashes)
	if len(markers) == 0 {
		return result, nil
	}

	if err := combination.Save(tx, records...); err != nil {
		return ImportResult{}, err
	}
	if err := retireRecords(tx, nextRevision, slices.Collect(maps.Keys(storedHashes))...); err != nil {
		return ImportResult{}, err
	}
	return result, tx.Save(markers).Error
}

func loadContentHashes(tx *gorm.DB) (map[uuid.UUID]string, error) {
	var markers []importedRecord
	err := tx.Find(&markers).Error
	hashes := map[uuid.UUID]string{}
	for _, marker := range markers {
		hashes[marker.CombinationID] = marker.ContentHash
	}
	return hashes, err
}

func findStoredIDs(tx *gorm.DB, items []api.Combination) (map[uuid.UUID]bool, error) {
	var itemIDs, ids []uuid.UUID
	for _, item := range items {
		itemIDs = append(itemIDs, item.ID)
	}
	err := tx.Model(&combination.Record{}).Where("id IN ?", itemIDs).Pluck("id", &ids).Error
	isStored := map[uuid.UUID]bool{}
	for _, id := range ids {
		isStored[id] = true
	}
	return isStored, err
}

func computeContentHash(item api.Combination) (string, error) {
	content, err := json.Marshal(item)
	return fmt.Sprintf("%x", sha256.Sum256(content)), err
}
