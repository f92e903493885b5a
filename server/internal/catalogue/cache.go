package catalogue

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/revision"
)

// errNotImported prevents a phone from replacing its bundled catalogue with an
// empty one.
var errNotImported = apierror.New(api.ErrorCodeUnavailable, "catalogue is not imported; run import-catalogue")

// cache holds the catalogue as JSON. Every request compares its revision with
// the database's and reads the rows that changed since, so it is never stale.
type cache struct {
	mutex    sync.Mutex
	revision int64
	// records is in the order of a response, and includes the retired ones.
	records   []*cachedRecord
	reference cachedJSON
	// download is the response to a request without a cursor, or nil after a change.
	download *encodedBody
}

type cachedJSON struct {
	content  []byte
	revision int64
}

type cachedRecord struct {
	cachedJSON
	item api.Combination
}

// getChanges returns the body of the changes after since. It holds the lock
// throughout, so concurrent requests share one read and one download.
func (c *cache) getChanges(ctx context.Context, db *gorm.DB, since, currentRevision int64) (*encodedBody, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.revision < currentRevision {
		if err := database.ReadSnapshot(ctx, db, c.refresh); err != nil {
			return nil, fmt.Errorf("read catalogue: %w", err)
		}
	}
	switch {
	case since > 0:
		return c.encodeChanges(since)
	case c.reference.content == nil:
		return nil, errNotImported
	case c.download != nil:
		return c.download, nil
	}
	var err error
	c.download, err = c.encodeChanges(0)
	return c.download, err
}

// refresh advances c.revision last, so the next call repeats a failed one.
func (c *cache) refresh(tx *gorm.DB) error {
	c.download = nil
	currentRevision, err := revision.GetCurrent(tx, revision.CatalogueScope)
	if err != nil {
		return err
	}
	if err := c.refreshReference(tx); err != nil {
		return err
	}
	if err := c.refreshRecords(tx); err != nil {
		return err
	}
	c.revision = currentRevision
	return nil
}

func (c *cache) refreshReference(tx *gorm.DB) error {
	var stored storedReference
	lookup := tx.Where("revision > ?", c.revision).Find(&stored)
	if lookup.RowsAffected == 0 {
		return lookup.Error
	}
	content, err := json.Marshal(stored.Content)
	c.reference = cachedJSON{content, stored.Revision}
	return err
}

func (c *cache) refreshRecords(tx *gorm.DB) error {
	var records []combination.Record
	if err := combination.SelectWithChildren(tx).Where("owner_id IS NULL AND revision > ?", c.revision).Find(&records).Error; err != nil {
		return err
	}
	changed := map[uuid.UUID]*cachedRecord{}
	for _, record := range records {
		item := record.ToAPI(uuid.Nil)
		content, err := json.Marshal(item)
		if err != nil {
			return err
		}
		changed[item.ID] = &cachedRecord{cachedJSON{content, record.Revision}, item}
	}
	c.records = slices.DeleteFunc(c.records, func(cached *cachedRecord) bool { return changed[cached.item.ID] != nil })
	for _, record := range changed {
		index, _ := slices.BinarySearchFunc(c.records, record, func(a, b *cachedRecord) int { return importer.CompareRecords(a.item, b.item) })
		c.records = slices.Insert(c.records, index, record)
	}
	return nil
}

// encodeChanges writes the schema CatalogueChanges. It joins the cached JSON,
// which json.Marshal would parse again.
func (c *cache) encodeChanges(since int64) (*encodedBody, error) {
	var items, deletedIDs [][]byte
	for _, record := range c.records {
		switch {
		case record.revision <= since:
		case record.item.Deleted:
			deletedIDs = append(deletedIDs, fmt.Appendf(nil, "%q", record.item.ID))
		default:
			items = append(items, record.content)
		}
	}
	var reference []byte
	if c.reference.revision > since {
		reference = fmt.Appendf(nil, `,"reference":%s`, c.reference.content)
	}
	separator := []byte(",")
	return compressBody(fmt.Appendf(nil, `{"items":[%s],"deletedIds":[%s],"nextCursor":%q%s}`,
		bytes.Join(items, separator), bytes.Join(deletedIDs, separator), revision.FormatCursor(c.revision), reference))
}
