package importer

import (
	"math"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"wetside/server/api"
)

// Rows of agitation.csv that are markers and define no scheme.
const (
	slugNone        = "none"
	slugUnspecified = "unspecified"
)

// defaultSchemeSlug names the scheme that replaces slugUnspecified.
const defaultSchemeSlug = "ilford"

const secondsPerInversion = 2.5

type filmKey struct{ manufacturer, name string }

type developer struct {
	api.Developer
	isMonobath bool
}

func (b *builder) addSource(r *row) {
	source := api.SourceDocument{
		ID:                   r.getText("source_id"),
		Publisher:            r.getName("publisher", maxNameLength),
		Title:                r.getText("title"),
		Edition:              r.getText("edition"),
		TranscribedBy:        r.getOptionalText("transcribed_by"),
		TranscriptionLicence: r.getOptionalText("transcription_licence"),
		URL:                  r.getOptionalText("original_url"),
	}
	if source.ID == "" || b.sourceIDs[source.ID] {
		r.failf("source_id %q is empty or repeated", source.ID)
	}
	b.sourceIDs[source.ID] = true
	b.snapshot.Reference.Sources = append(b.snapshot.Reference.Sources, source)
}

func (b *builder) addScheme(r *row) {
	slug := r.getName("id", maxNameLength)
	if slug == slugNone || slug == slugUnspecified {
		return
	}
	if _, isRepeated := b.schemeIDs[slug]; isRepeated {
		r.failf("id %q is repeated", slug)
	}
	b.getSourceID(r)
	scheme := api.CatalogueScheme{
		ID:              deriveID(idNamespace, "scheme", slug),
		Slug:            slug,
		Name:            r.getName("name", maxNameLength),
		InitialSeconds:  r.getInt("initial_seconds", 0, 120),
		IntervalSeconds: r.getInt("interval_seconds", 0, 600),
		CustomEvents:    []api.AgitationEvent{},
		InversionCount:  getInversionCount(r),
		UpdatedAt:       tablesUpdatedAt,
	}
	if r.hasValue("seconds_per_interval") || scheme.InversionCount == nil {
		scheme.AgitateSeconds = r.getInt("seconds_per_interval", 0, 60)
	} else {
		scheme.AgitateSeconds = int(math.Ceil(float64(*scheme.InversionCount) * secondsPerInversion))
	}
	b.schemeIDs[slug] = scheme.ID
	b.snapshot.Reference.Schemes = append(b.snapshot.Reference.Schemes, scheme)
}

// getInversionCount returns the count, the upper bound of a range such as
// "2-3", or nil for an empty cell.
func getInversionCount(r *row) *int {
	text := r.getText("inversions_per_interval")
	if text == "" {
		return nil
	}
	count, err := strconv.Atoi(text[strings.Index(text, "-")+1:])
	if err != nil || count < 1 {
		r.failf("inversions_per_interval %q must be a positive integer or a range", text)
	}
	return &count
}

func (b *builder) addFilm(r *row) {
	film := api.Film{
		Name:         r.getName("film", maxNameLength),
		Manufacturer: r.getName("manufacturer", maxNameLength),
		BoxIso:       r.getOptionalInt("box_iso", 1, maxEI),
		Process:      getEnum[api.Process](r, "process"),
		Aliases:      r.getList("aliases"),
	}
	key := filmKey{film.Manufacturer, film.Name}
	if _, isRepeated := b.films[key]; isRepeated {
		r.failf("film %q of %q is repeated", film.Name, film.Manufacturer)
	}
	b.films[key] = film
	b.snapshot.Reference.Films = append(b.snapshot.Reference.Films, film)
}

func (b *builder) addDeveloper(r *row) {
	entry := api.Developer{
		Name:         r.getName("developer", maxNameLength),
		Manufacturer: r.getName("manufacturer", maxNameLength),
		Process:      getEnum[api.Process](r, "process"),
		Aliases:      r.getList("aliases"),
	}
	if _, isRepeated := b.developers[entry.Name]; isRepeated {
		r.failf("developer %q is repeated", entry.Name)
	}
	b.developers[entry.Name] = developer{entry, r.getBool("is_monobath")}
	b.snapshot.Reference.Developers = append(b.snapshot.Reference.Developers, entry)
}

func (b *builder) getSourceID(r *row) string {
	sourceID := r.getText("source_id")
	if !b.sourceIDs[sourceID] {
		r.failf("source_id %q is not in sources.csv", sourceID)
	}
	return sourceID
}

func (b *builder) getSchemeID(r *row) uuid.UUID {
	slug := r.getText("agitation_scheme_id")
	if slug == slugUnspecified {
		slug = defaultSchemeSlug
	}
	schemeID, isKnown := b.schemeIDs[slug]
	if !isKnown {
		r.failf("agitation_scheme_id %q is not a scheme in agitation.csv", slug)
	}
	return schemeID
}

// getFilm also checks that the film is made for process.
func (b *builder) getFilm(r *row, process api.Process) api.Film {
	key := filmKey{r.getText("manufacturer"), r.getText("film")}
	film, isKnown := b.films[key]
	if !isKnown || film.Process != process {
		r.failf("film %q of %q is not in films.csv with process %q", key.name, key.manufacturer, process)
	}
	return film
}

// getDeveloper also checks that the developer is made for process.
func (b *builder) getDeveloper(r *row, process api.Process) developer {
	entry, isKnown := b.developers[r.getText("developer")]
	if !isKnown || entry.Process != process {
		r.failf("developer %q is not in developers.csv with process %q", r.getText("developer"), process)
	}
	return entry
}
