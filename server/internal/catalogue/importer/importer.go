// Package importer converts the catalogue's source tables to records with
// deterministic ids. It performs no database access.
package importer

import (
	"io/fs"
	"strings"
	"time"

	"github.com/google/uuid"

	"wetside/server/api"
	"wetside/server/data"
)

// idNamespace is part of every catalogue id. Changing it detaches all saved
// records and ratings from the catalogue.
var idNamespace = uuid.MustParse("7d0c1a52-5b0e-4c57-9a41-0f6f3f1de2b8")

// tablesUpdatedAt is a constant, so that equal tables give an equal snapshot.
var tablesUpdatedAt = api.Timestamp{Time: time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC)}

// Limits of a combination. They equal those of the API.
const (
	maxEI             = 12800
	minDevelopSeconds = 10
	minStepSeconds    = 5
	maxSeconds        = 7200
	maxStepCount      = 15
	maxStepNameLength = 30
	maxNameLength     = 60
	maxDilutionLength = 20
)

// builder accumulates the snapshot and the indexes that later tables refer to.
type builder struct {
	snapshot   Snapshot
	sourceIDs  map[string]bool
	schemeIDs  map[string]uuid.UUID
	films      map[filmKey]api.Film
	developers map[string]developer
	kits       map[string]*kit
	times      map[recordKey][]developmentTime
	records    map[uuid.UUID]api.Combination
}

// BuildEmbeddedSnapshot reads the tables that are embedded in the binary.
func BuildEmbeddedSnapshot() (Snapshot, error) {
	tables, err := data.OpenCatalogueTables()
	if err != nil {
		return Snapshot{}, err
	}
	return BuildSnapshot(tables)
}

// BuildSnapshot reads the CSV files in tables. The first row that breaks a
// rule ends the import with an error that names its file, line and cause.
func BuildSnapshot(tables fs.FS) (Snapshot, error) {
	b := &builder{
		sourceIDs:  map[string]bool{},
		schemeIDs:  map[string]uuid.UUID{},
		films:      map[filmKey]api.Film{},
		developers: map[string]developer{},
		kits:       map[string]*kit{},
		times:      map[recordKey][]developmentTime{},
		records:    map[uuid.UUID]api.Combination{},
	}
	// A table refers only to the tables that precede it.
	for _, table := range []struct {
		fileName string
		addRow   func(*row)
	}{
		{"sources.csv", b.addSource},
		{"agitation.csv", b.addScheme},
		{"films.csv", b.addFilm},
		{"developers.csv", b.addDeveloper},
		{"colour-processes.csv", b.addKitStep},
		{"colour-push-pull.csv", b.addPushPullTime},
		{"development-times.csv", b.addDevelopmentTime},
		{"two-bath-times.csv", b.addTwoBathRecord},
	} {
		if err := readTable(tables, table.fileName, table.addRow); err != nil {
			return Snapshot{}, err
		}
	}
	if err := b.collectKits(); err != nil {
		return Snapshot{}, err
	}
	b.collectRecords()
	return b.snapshot, nil
}

func deriveID(parent uuid.UUID, keyParts ...string) uuid.UUID {
	return uuid.NewSHA1(parent, []byte(strings.Join(keyParts, "|")))
}
