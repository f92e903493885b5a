package importer

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"
)

const blackAndWhiteBaseTempC = 20

// The app's default steps, for baths whose source states no time.
const (
	defaultStopSeconds = 30
	defaultFixSeconds  = 300
	defaultWashSeconds = 600
)

// formatGroups maps a format of the tables to the formats that it stands for.
var formatGroups = map[string][]string{
	"roll": {"35mm", "120"},
	"any":  {"35mm", "120", "sheet", "other"},
}

// recordKey identifies a record. It holds no time or temperature, so an id
// survives their correction.
type recordKey struct {
	film       filmKey
	format     string
	ei         int
	developer  string
	dilution   string
	schemeSlug string
}

// developmentTime is the time of one row.
type developmentTime struct {
	tempC     float64
	seconds   int
	published PublishedTime
}

func (k recordKey) deriveID() uuid.UUID {
	return deriveID(idNamespace, "record", k.film.manufacturer, k.film.name, k.format,
		strconv.Itoa(k.ei), k.developer, k.dilution, k.schemeSlug)
}

// getRecord returns the key of a row and its record without times and steps.
func (b *builder) getRecord(r *row, process, dilution string) (recordKey, Combination) {
	film := b.getFilm(r, process)
	key := recordKey{
		film:       filmKey{film.Manufacturer, film.Name},
		format:     r.getChoice("format", "35mm", "120", "sheet", "other", "roll", "any"),
		ei:         r.getInt("ei", 1, maxEI),
		developer:  b.getDeveloper(r, process).Name,
		dilution:   dilution,
		schemeSlug: r.getText("agitation_scheme_id"),
	}
	record := Combination{
		ID:                key.deriveID(),
		Source:            "catalogue",
		Film:              film.Name,
		Manufacturer:      film.Manufacturer,
		Format:            key.format,
		Ei:                key.ei,
		Developer:         key.developer,
		Dilution:          dilution,
		Process:           process,
		AgitationSchemeID: b.getSchemeID(r),
		Variations:        []Variation{},
		Steps:             []Step{},
		UpdatedAt:         tablesUpdatedAt,
		Publication:       Publication{ByManufacturer: true, AgitationStated: key.schemeSlug != slugUnspecified},
	}
	if formats, isGroup := formatGroups[key.format]; isGroup {
		record.Format, record.ApplicableFormats = formats[0], formats
	}
	return key, record
}

func (b *builder) addDevelopmentTime(r *row) {
	key, record := b.getRecord(r, getProcess(r), r.getName("dilution", maxDilutionLength))
	record.Publication.Rotary = r.getBool("is_rotary")
	if record.Process != "bw" {
		b.getKit(r)
	}
	seconds := r.getInt("seconds", minDevelopSeconds, maxSeconds)
	entry := developmentTime{
		tempC:   r.getTempC("temp_c"),
		seconds: seconds,
		published: PublishedTime{
			SourceID:   b.getSourceID(r),
			Page:       r.getText("source_page"),
			SecondsMax: r.getOptionalInt("seconds_max", seconds+1, maxSeconds),
			Notes:      r.getText("notes"),
			Caution:    r.getText("caution"),
		},
	}
	if slices.ContainsFunc(b.times[key], func(other developmentTime) bool { return other.tempC == entry.tempC }) {
		r.failf("temp_c %v is repeated for this record", entry.tempC)
	}
	if previous, exists := b.records[record.ID]; exists && previous.Publication.Rotary != record.Publication.Rotary {
		r.failf("is_rotary differs from an earlier row of this record")
	}
	b.times[key] = append(b.times[key], entry)
	b.records[record.ID] = record
}

func (b *builder) addTwoBathRecord(r *row) {
	_, record := b.getRecord(r, "bw", "stock")
	if _, isRepeated := b.records[record.ID]; isRepeated {
		r.failf("film, format, ei, developer and agitation_scheme_id repeat an earlier row")
	}
	record.BaseTempC = r.getTempC("temp_c")
	record.BaseSeconds = r.getInt("bath_a_seconds", minDevelopSeconds, maxSeconds)
	record.Publication.PublishedTime = PublishedTime{SourceID: b.getSourceID(r), Notes: r.getText("notes")}
	record.Steps = numberSteps(record.ID, []Step{
		{Name: "Bath A", Kind: "develop", Seconds: record.BaseSeconds, UseAgitation: true},
		{Name: "Bath B", Kind: "other", Seconds: r.getInt("bath_b_seconds", minStepSeconds, maxSeconds), UseAgitation: true},
		{Name: "Water rinse", Kind: "wash", Seconds: defaultStopSeconds, UseAgitation: true},
		{Name: "Fix", Kind: "fix", Seconds: defaultFixSeconds, UseAgitation: true},
		{Name: "Wash", Kind: "wash", Seconds: defaultWashSeconds},
	})
	b.records[record.ID] = record
}

// collectRecords completes the records and adds them to the snapshot in order.
func (b *builder) collectRecords() {
	for key, times := range b.times {
		record := b.records[key.deriveID()]
		if colourKit := b.kits[key.developer]; colourKit != nil {
			setTimes(&record, times, colourKit.findDevelopStep().TempC)
			record.Steps = numberSteps(record.ID, colourKit.buildSteps(record))
		} else {
			setTimes(&record, times, blackAndWhiteBaseTempC)
			if b.developers[key.developer].isMonobath {
				record.Steps = buildMonobathSteps(record)
			} else {
				record.TemperatureCompensated = true
			}
		}
		b.records[record.ID] = record
	}
	b.snapshot.Items = slices.SortedFunc(maps.Values(b.records), compareRecords)
}

// setTimes makes the time nearest to preferredTempC the base, the lower
// temperature on a tie, and the other times variations.
func setTimes(record *Combination, times []developmentTime, preferredTempC float64) {
	slices.SortFunc(times, func(a, b developmentTime) int { return cmp.Compare(a.tempC, b.tempC) })
	base := slices.MinFunc(times, func(a, b developmentTime) int {
		return cmp.Compare(math.Abs(a.tempC-preferredTempC), math.Abs(b.tempC-preferredTempC))
	})
	record.BaseTempC, record.BaseSeconds = base.tempC, base.seconds
	record.Publication.PublishedTime = base.published
	for _, entry := range times {
		if entry.tempC != base.tempC {
			record.Variations = append(record.Variations, Variation{
				ID:        deriveID(record.ID, "variation", strconv.FormatFloat(entry.tempC, 'f', 1, 64)),
				TempC:     entry.tempC,
				Seconds:   entry.seconds,
				Published: entry.published,
			})
		}
	}
}

func buildMonobathSteps(record Combination) []Step {
	return numberSteps(record.ID, []Step{
		{Name: "Monobath", Kind: "develop", Seconds: record.BaseSeconds, UseAgitation: true},
		{Name: "Wash", Kind: "wash", Seconds: defaultWashSeconds},
	})
}

// numberSteps sets the order and id of each step in place.
func numberSteps(parentID uuid.UUID, steps []Step) []Step {
	for index := range steps {
		steps[index].Order = index + 1
		steps[index].ID = deriveID(parentID, "step", strconv.Itoa(index+1))
	}
	return steps
}

// compareRecords lists a small-tank record before its rotary counterpart.
func compareRecords(a, b Combination) int {
	rotaryRank := map[bool]int{false: 0, true: 1}
	return cmp.Or(
		cmp.Compare(a.Manufacturer, b.Manufacturer),
		cmp.Compare(a.Film, b.Film),
		cmp.Compare(a.Ei, b.Ei),
		cmp.Compare(a.Developer, b.Developer),
		cmp.Compare(a.Dilution, b.Dilution),
		cmp.Compare(rotaryRank[a.Publication.Rotary], rotaryRank[b.Publication.Rotary]),
		cmp.Compare(a.ID.String(), b.ID.String()),
	)
}
