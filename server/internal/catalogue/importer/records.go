package importer

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"wetside/server/api"
)

const blackAndWhiteBaseTempC = 20

// The app's default steps, for baths whose source states no time.
const (
	defaultStopSeconds = 30
	defaultFixSeconds  = 300
	defaultWashSeconds = 600
)

// formatGroups maps a format of the tables to the formats that it stands for.
var formatGroups = map[string][]api.FilmFormat{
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
	published api.PublishedTime
}

func (k recordKey) deriveID() uuid.UUID {
	return deriveID(idNamespace, "record", k.film.manufacturer, k.film.name, k.format,
		strconv.Itoa(k.ei), k.developer, k.dilution, k.schemeSlug)
}

// getRecord returns the key of a row and its record without times and steps.
func (b *builder) getRecord(r *row, process api.Process, dilution string) (recordKey, api.Combination) {
	film := b.getFilm(r, process)
	key := recordKey{
		film:       filmKey{film.Manufacturer, film.Name},
		format:     r.getChoice("format", "35mm", "120", "sheet", "other", "roll", "any"),
		ei:         r.getInt("ei", 1, maxEI),
		developer:  b.getDeveloper(r, process).Name,
		dilution:   dilution,
		schemeSlug: r.getText("agitation_scheme_id"),
	}
	record := api.Combination{
		ID:                key.deriveID(),
		Source:            api.SourceCatalogue,
		Film:              film.Name,
		Manufacturer:      film.Manufacturer,
		Format:            api.FilmFormat(key.format),
		Ei:                key.ei,
		Developer:         key.developer,
		Dilution:          dilution,
		Process:           process,
		AgitationSchemeID: b.getSchemeID(r),
		Variations:        []api.Variation{},
		Steps:             []api.Step{},
		UpdatedAt:         tablesUpdatedAt,
		Publication:       &api.Publication{ByManufacturer: true, AgitationStated: key.schemeSlug != slugUnspecified},
	}
	if formats, isGroup := formatGroups[key.format]; isGroup {
		record.Format, record.ApplicableFormats = formats[0], formats
	}
	return key, record
}

func (b *builder) addDevelopmentTime(r *row) {
	key, record := b.getRecord(r, getEnum[api.Process](r, "process"), r.getName("dilution", maxDilutionLength))
	record.Publication.Rotary = r.getBool("is_rotary")
	if record.Process != api.ProcessBw {
		b.getKit(r)
	}
	seconds := r.getInt("seconds", minDevelopSeconds, maxSeconds)
	entry := developmentTime{
		tempC:   r.getTempC("temp_c"),
		seconds: seconds,
		published: api.PublishedTime{
			SourceID:   new(b.getSourceID(r)),
			Page:       r.getOptionalText("source_page"),
			SecondsMax: r.getOptionalInt("seconds_max", seconds+1, maxSeconds),
			Notes:      r.getOptionalText("notes"),
			Caution:    r.getOptionalText("caution"),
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
	_, record := b.getRecord(r, api.ProcessBw, "stock")
	if _, isRepeated := b.records[record.ID]; isRepeated {
		r.failf("film, format, ei, developer and agitation_scheme_id repeat an earlier row")
	}
	record.BaseTempC = r.getTempC("temp_c")
	record.BaseSeconds = r.getInt("bath_a_seconds", minDevelopSeconds, maxSeconds)
	record.Publication.SourceID = new(b.getSourceID(r))
	record.Publication.Notes = r.getOptionalText("notes")
	record.Steps = numberSteps(record.ID, []api.Step{
		{Name: "Bath A", Kind: api.StepKindDevelop, Seconds: record.BaseSeconds, UseAgitation: true},
		{Name: "Bath B", Kind: api.StepKindOther, Seconds: r.getInt("bath_b_seconds", minStepSeconds, maxSeconds), UseAgitation: true},
		{Name: "Water rinse", Kind: api.StepKindWash, Seconds: defaultStopSeconds, UseAgitation: true},
		{Name: "Fix", Kind: api.StepKindFix, Seconds: defaultFixSeconds, UseAgitation: true},
		{Name: "Wash", Kind: api.StepKindWash, Seconds: defaultWashSeconds},
	})
	b.records[record.ID] = record
}

// collectRecords completes the records and adds them to the snapshot in order.
func (b *builder) collectRecords() {
	for key, times := range b.times {
		record := b.records[key.deriveID()]
		if colourKit := b.kits[key.developer]; colourKit != nil {
			setTimes(&record, times, *colourKit.findDevelopStep().TempC)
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
	b.snapshot.Items = slices.SortedFunc(maps.Values(b.records), CompareRecords)
}

// setTimes makes the time nearest to preferredTempC the base, the lower
// temperature on a tie, and the other times variations.
func setTimes(record *api.Combination, times []developmentTime, preferredTempC float64) {
	slices.SortFunc(times, func(a, b developmentTime) int { return cmp.Compare(a.tempC, b.tempC) })
	base := slices.MinFunc(times, func(a, b developmentTime) int {
		return cmp.Compare(math.Abs(a.tempC-preferredTempC), math.Abs(b.tempC-preferredTempC))
	})
	record.BaseTempC, record.BaseSeconds = base.tempC, base.seconds
	record.Publication.SourceID = base.published.SourceID
	record.Publication.Page = base.published.Page
	record.Publication.SecondsMax = base.published.SecondsMax
	record.Publication.Notes = base.published.Notes
	record.Publication.Caution = base.published.Caution
	for _, entry := range times {
		if entry.tempC != base.tempC {
			record.Variations = append(record.Variations, api.Variation{
				ID:        deriveID(record.ID, "variation", strconv.FormatFloat(entry.tempC, 'f', 1, 64)),
				TempC:     entry.tempC,
				Seconds:   entry.seconds,
				Published: &entry.published,
			})
		}
	}
}

func buildMonobathSteps(record api.Combination) []api.Step {
	return numberSteps(record.ID, []api.Step{
		{Name: "Monobath", Kind: api.StepKindDevelop, Seconds: record.BaseSeconds, UseAgitation: true},
		{Name: "Wash", Kind: api.StepKindWash, Seconds: defaultWashSeconds},
	})
}

// numberSteps sets the order and id of each step in place.
func numberSteps(parentID uuid.UUID, steps []api.Step) []api.Step {
	for index := range steps {
		steps[index].Order = index + 1
		steps[index].ID = deriveID(parentID, "step", strconv.Itoa(index+1))
	}
	return steps
}

// CompareRecords lists a small-tank record before its rotary counterpart.
func CompareRecords(a, b api.Combination) int {
	rotaryRank := map[bool]int{false: 0, true: 1}
	return cmp.Or(
		cmp.Compare(a.Manufacturer, b.Manufacturer),
		cmp.Compare(a.Film, b.Film),
		cmp.Compare(a.Ei, b.Ei),
		cmp.Compare(a.Developer, b.Developer),
		cmp.Compare(a.Dilution, b.Dilution),
		cmp.Compare(rotaryRank[a.Publication.Rotary], rotaryRank[b.Publication.Rotary]),
		slices.Compare(a.ID[:], b.ID[:]),
	)
}
