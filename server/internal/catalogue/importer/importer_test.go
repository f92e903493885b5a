package importer

import (
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/data"
)

// hp5Row is the start of the 20 °C row of HP5 Plus in ID-11 1+1.
const hp5Row = "Ilford,HP5 Plus,roll,400,ID-11,1+1,bw,20,780,ilford,"

func copyTables(t *testing.T) fstest.MapFS {
	t.Helper()
	tables, err := data.OpenCatalogueTables()
	require.NoError(t, err)
	fileNames, err := fs.Glob(tables, "*.csv")
	require.NoError(t, err)
	copied := fstest.MapFS{}
	for _, fileName := range fileNames {
		content, err := fs.ReadFile(tables, fileName)
		require.NoError(t, err)
		copied[fileName] = &fstest.MapFile{Data: content}
	}
	return copied
}

// replaceText edits the first occurrence of oldText and returns its line number.
func replaceText(t *testing.T, file *fstest.MapFile, oldText, newText string) int {
	t.Helper()
	before, after, isFound := strings.Cut(string(file.Data), oldText)
	require.True(t, isFound, "%q is not in the table", oldText)
	file.Data = []byte(before + newText + after)
	return strings.Count(before+newText, "\n") + 1
}

func requireSnapshot(t *testing.T, tables fs.FS) Snapshot {
	t.Helper()
	snapshot, err := BuildSnapshot(tables)
	require.NoError(t, err)
	return snapshot
}

// findRecords returns the records with the given "film|EI|developer|dilution".
func findRecords(t *testing.T, snapshot Snapshot, label string) []api.Combination {
	t.Helper()
	records := slices.DeleteFunc(slices.Clone(snapshot.Items), func(record api.Combination) bool {
		return fmt.Sprintf("%s|%d|%s|%s", record.Film, record.Ei, record.Developer, record.Dilution) != label
	})
	require.NotEmpty(t, records, label)
	return records
}

func findRecord(t *testing.T, snapshot Snapshot, label string, baseTempC float64) api.Combination {
	t.Helper()
	records := findRecords(t, snapshot, label)
	index := slices.IndexFunc(records, func(record api.Combination) bool { return record.BaseTempC == baseTempC })
	require.GreaterOrEqual(t, index, 0, "%s has no record at %v °C", label, baseTempC)
	return records[index]
}

func findScheme(t *testing.T, snapshot Snapshot, slug string) api.CatalogueScheme {
	t.Helper()
	index := slices.IndexFunc(snapshot.Reference.Schemes, func(scheme api.CatalogueScheme) bool { return scheme.Slug == slug })
	require.GreaterOrEqual(t, index, 0, slug)
	return snapshot.Reference.Schemes[index]
}

func describeSteps(steps []api.Step) []string {
	descriptions := make([]string, len(steps))
	for index, step := range steps {
		descriptions[index] = fmt.Sprintf("%d %s %d", step.Order, step.Kind, step.Seconds)
	}
	return descriptions
}

func TestBuildSnapshot(t *testing.T) {
	tables := copyTables(t)
	snapshot := requireSnapshot(t, tables)
	hp5 := findRecord(t, snapshot, "HP5 Plus|400|ID-11|1+1", 20)

	t.Run("every row becomes one base time or variation", func(t *testing.T) {
		countRows := func(fileName string) int { return strings.Count(string(tables[fileName].Data), "\n") - 1 }
		timeCount := 0
		for _, record := range snapshot.Items {
			timeCount += 1 + len(record.Variations)
		}
		assert.Equal(t, countRows("development-times.csv")+countRows("two-bath-times.csv"), timeCount)
	})

	t.Run("equal tables give an equal snapshot", func(t *testing.T) {
		assert.Equal(t, snapshot, requireSnapshot(t, tables))
	})

	t.Run("a record keeps the id that phones have stored", func(t *testing.T) {
		assert.Equal(t, "e80cae1c-3637-5b92-9c5c-5072d5a7d80d", hp5.ID.String())
	})

	t.Run("a B&W record is compensated and has no steps", func(t *testing.T) {
		assert.Equal(t, 780, hp5.BaseSeconds)
		assert.True(t, hp5.TemperatureCompensated)
		assert.Empty(t, hp5.Steps)
	})

	t.Run("other temperatures are variations with their own source", func(t *testing.T) {
		record := findRecord(t, snapshot, "Tri-X 400|400|D-76|stock", 20)
		var temperatures []float64
		for _, variation := range record.Variations {
			temperatures = append(temperatures, variation.TempC)
			assert.NotEmpty(t, variation.Published.SourceID)
		}
		assert.Equal(t, []float64{18, 21, 22, 24}, temperatures)
	})

	t.Run("roll stands for 35mm and 120", func(t *testing.T) {
		assert.EqualValues(t, "35mm", hp5.Format)
		assert.Equal(t, []api.FilmFormat{"35mm", "120"}, hp5.ApplicableFormats)
	})

	t.Run("the small-tank record precedes the rotary record", func(t *testing.T) {
		records := findRecords(t, snapshot, "Tri-X 400|400|D-76|stock")
		assert.False(t, records[0].Publication.Rotary)
		assert.True(t, records[len(records)-1].Publication.Rotary)
	})

	t.Run("a range keeps its lower bound as the time", func(t *testing.T) {
		record := findRecord(t, snapshot, "Ektachrome E100|100|Kodak E-6|stock", 38)
		assert.Equal(t, 360, record.BaseSeconds)
		assert.Equal(t, 420, *record.Publication.SecondsMax)
	})

	t.Run("counted inversions take 2.5 s each, rounded up", func(t *testing.T) {
		assert.Equal(t, 8, findScheme(t, snapshot, "kodak-e6").AgitateSeconds)
	})

	t.Run("a stated duration wins over counted inversions", func(t *testing.T) {
		assert.Equal(t, 5, findScheme(t, snapshot, "kodak").AgitateSeconds)
	})

	t.Run("unspecified agitation takes Ilford's scheme and is labelled", func(t *testing.T) {
		index := slices.IndexFunc(snapshot.Items, func(record api.Combination) bool { return !record.Publication.AgitationStated })
		require.GreaterOrEqual(t, index, 0)
		assert.Equal(t, findScheme(t, snapshot, "ilford").ID, snapshot.Items[index].AgitationSchemeID)
	})

	t.Run("a pushed colour record changes only the kit's develop step", func(t *testing.T) {
		record := findRecord(t, snapshot, "Portra 800|1600|Kodak Flexicolor C-41|stock", 37.8)
		assert.Equal(t,
			[]string{"1 develop 225", "2 bleach 390", "3 wash 90", "4 fix 390", "5 wash 195", "6 stabilize 90"},
			describeSteps(record.Steps))
	})

	t.Run("a kit step without agitation gives no cue", func(t *testing.T) {
		wash := findRecord(t, snapshot, "Portra 400|400|Kodak Flexicolor C-41|stock", 37.8).Steps[2]
		assert.False(t, wash.UseAgitation)
	})

	t.Run("Cs41's pre-soak temperature and blix agitation follow the record", func(t *testing.T) {
		record := findRecord(t, snapshot, "Portra 400|400|CineStill Cs41|stock", 27)
		presoak, blix := record.Steps[0], record.Steps[2]
		assert.Equal(t, findScheme(t, snapshot, "cinestill-22-27c").ID, record.AgitationSchemeID)
		assert.InDelta(t, 27, *presoak.TempC, 0)
		assert.True(t, blix.UseAgitation)
		assert.Nil(t, blix.AgitationSchemeID)
	})

	t.Run("Df96 is develop and wash without compensation", func(t *testing.T) {
		record := findRecord(t, snapshot, "HP5 Plus|400|Df96 Monobath|stock", 24)
		assert.Equal(t, []string{"1 develop 240", "2 wash 600"}, describeSteps(record.Steps))
		assert.False(t, record.TemperatureCompensated)
	})

	t.Run("Diafine is two baths, rinse, fix and wash without compensation", func(t *testing.T) {
		record := findRecord(t, snapshot, "T-Max 100|80|Diafine|stock", 22)
		assert.Equal(t,
			[]string{"1 develop 270", "2 other 240", "3 wash 30", "4 fix 300", "5 wash 600"},
			describeSteps(record.Steps))
		assert.False(t, record.TemperatureCompensated)
	})

	t.Run("a kit carries its push and pull times", func(t *testing.T) {
		index := slices.IndexFunc(snapshot.Reference.Kits, func(kit api.ColourKit) bool { return kit.Developer == "Kodak E-6" })
		require.GreaterOrEqual(t, index, 0)
		assert.Equal(t, -180, *snapshot.Reference.Kits[index].PushPullTimes[0].DeltaSeconds)
	})

	t.Run("a corrected time keeps the record's id", func(t *testing.T) {
		corrected := copyTables(t)
		replaceText(t, corrected["development-times.csv"], hp5Row, strings.Replace(hp5Row, "780", "790", 1))
		record := findRecord(t, requireSnapshot(t, corrected), "HP5 Plus|400|ID-11|1+1", 20)
		assert.Equal(t, 790, record.BaseSeconds)
		assert.Equal(t, hp5.ID, record.ID)
	})
}

func TestBuildSnapshotNamesFileLineAndCause(t *testing.T) {
	editHP5 := func(oldText, newText string) string { return strings.Replace(hp5Row, oldText, newText, 1) }
	const times = "development-times.csv"
	for _, testCase := range []struct{ fileName, oldText, newText, expectedCause string }{
		{times, hp5Row, editHP5("HP5", "HP6"), `film "HP6 Plus" of "Ilford" is not in films.csv`},
		{times, hp5Row, editHP5("ID-11", "Kodak E-6"), `developer "Kodak E-6" is not in developers.csv with process "bw"`},
		{times, hp5Row, editHP5("roll", "110"), `format "110" is not one of`},
		{times, hp5Row, editHP5("780", "13:00"), `seconds "13:00" must be an integer from 10 to 7200`},
		{times, hp5Row, editHP5(",20,", ",68,"), `temp_c "68" must be from 10 to 50`},
		{times, hp5Row, editHP5(",ilford,", ",none,"), `agitation_scheme_id "none" is not a scheme`},
		{times, hp5Row, hp5Row + "unknown-", `source_id "unknown-`},
		{times, hp5Row, hp5Row + "ilford-hp5-2018,,,,,,false\n" + hp5Row, "temp_c 20 is repeated"},
		{"agitation.csv", "foma,Foma,30,60,10", "foma,Foma,30,60,", `seconds_per_interval "" must be`},
		{"colour-processes.csv", "c41,2,Bleach,bleach", "c41,3,Bleach,bleach", "order is 3, expected 2"},
		{"colour-processes.csv", "c41,2,Bleach,bleach", "c41,2,Bleach,develop", `kit "Kodak Flexicolor C-41" has a second develop step`},
		{"colour-processes.csv", "c41,1,Developer,develop", "c41,1,Developer,other", `kit "Kodak Flexicolor C-41" has no develop step`},
		{"colour-push-pull.csv", "24,1620,,", "24,1620,30,", "exactly one of seconds and delta_seconds"},
	} {
		t.Run(testCase.expectedCause, func(t *testing.T) {
			tables := copyTables(t)
			line := replaceText(t, tables[testCase.fileName], testCase.oldText, testCase.newText)
			_, err := BuildSnapshot(tables)
			assert.ErrorContains(t, err, fmt.Sprintf("%s:%d: %s", testCase.fileName, line, testCase.expectedCause))
		})
	}
}
