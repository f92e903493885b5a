package page

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"wetside/server/api"
)

var processLabels = map[api.Process]string{api.ProcessBw: "B&W", api.ProcessC41: "C-41", api.ProcessE6: "E-6"}

var formatLabels = map[api.FilmFormat]string{"35mm": "35mm", "120": "120", "sheet": "Sheet", "other": "Other formats"}

// recipeView is the data of templates/recipe.html.
type recipeView struct {
	ID              uuid.UUID
	URL             string
	PreviewImageURL string
	Film            string
	Developer       string
	EI              int
	RatingAvg       float64
	RatingCount     int
	Tags            []string
	Base            timeView
	Times           []timeView
	Agitation       agitationView
	Steps           []stepView
	Photos          []api.Photo
	Cautions        []string
	Notes           []string
	Credits         []string
}

type timeView struct {
	Duration, Celsius, Fahrenheit string
	IsBase, IsComputed            bool
	tempC                         float64
}

type stepView struct {
	Name, Duration, Details string
	IsDevelop               bool
}

func (r recipe) buildView(publicURL string) recipeView {
	publication := cmp.Or(r.Publication, &api.Publication{AgitationStated: true})
	view := recipeView{
		ID:          r.ID,
		URL:         publicURL + "/c/" + r.ID.String(),
		Film:        r.formatFilmName(),
		Developer:   strings.TrimSpace(r.Developer + " " + r.Dilution),
		EI:          r.Ei,
		RatingAvg:   r.RatingAvg,
		RatingCount: r.RatingCount,
		Tags:        r.listTags(publication.Rotary),
		Base:        buildTimeView(r.BaseTempC, r.BaseSeconds, publication.SecondsMax),
		Agitation:   buildAgitationView(r.schemes[r.getDevelopSchemeID()], r.BaseSeconds),
		Steps:       r.listSteps(),
		Photos:      r.Photos,
		Cautions:    collectTexts(publication.Caution),
		Notes:       collectTexts(&r.Notes, publication.Notes),
		Credits:     r.listCredits(publication),
	}
	if slices.ContainsFunc(r.Steps, isDevelopWithoutAgitation) {
		view.Agitation = agitationView{Name: "None", Description: "No agitation while developing"}
	} else if !publication.AgitationStated {
		view.Agitation.Name += " (not stated by the source)"
	}
	if len(r.Photos) > 0 {
		view.PreviewImageURL = publicURL + r.Photos[0].DisplayPath
	}

	view.Base.IsBase = true
	view.Times = []timeView{view.Base}
	for _, variation := range r.Variations {
		published := cmp.Or(variation.Published, &api.PublishedTime{})
		row := buildTimeView(variation.TempC, variation.Seconds, published.SecondsMax)
		row.IsComputed = variation.Computed
		view.Times = append(view.Times, row)
		view.Cautions = slices.Compact(append(view.Cautions, collectTexts(published.Caution)...))
	}
	slices.SortFunc(view.Times, func(a, b timeView) int { return cmp.Compare(a.tempC, b.tempC) })
	return view
}

func isDevelopWithoutAgitation(step api.Step) bool {
	return step.Kind == api.StepKindDevelop && !step.UseAgitation
}

func buildTimeView(tempC float64, seconds int, secondsMax *int) timeView {
	return timeView{
		Duration:   formatDurationRange(seconds, secondsMax),
		Celsius:    formatCelsius(tempC, nil),
		Fahrenheit: formatFahrenheit(tempC),
		tempC:      tempC,
	}
}

// formatFilmName adds the manufacturer unless the name starts with it.
func (r recipe) formatFilmName() string {
	if strings.HasPrefix(strings.ToLower(r.Film), strings.ToLower(r.Manufacturer)) {
		return r.Film
	}
	return r.Manufacturer + " " + r.Film
}

func (r recipe) listTags(isRotary bool) []string {
	tags := []string{processLabels[r.Process]}
	switch len(r.ApplicableFormats) {
	case 0:
		tags = append(tags, formatLabels[r.Format])
	case len(formatLabels):
		tags = append(tags, "Any format")
	default:
		for _, format := range r.ApplicableFormats {
			tags = append(tags, formatLabels[format])
		}
	}
	if isRotary {
		tags = append(tags, "Rotary")
	}
	return tags
}

func (r recipe) getDevelopSchemeID() uuid.UUID {
	for _, step := range r.Steps {
		if step.Kind == api.StepKindDevelop && step.AgitationSchemeID != nil {
			return *step.AgitationSchemeID
		}
	}
	return r.AgitationSchemeID
}

func (r recipe) listSteps() []stepView {
	views := make([]stepView, len(r.Steps))
	for index, step := range r.Steps {
		var details []string
		if step.TempC != nil {
			details = append(details, formatCelsius(*step.TempC, step.TempCMax))
		}
		schemeID := *cmp.Or(step.AgitationSchemeID, &r.AgitationSchemeID)
		if !step.UseAgitation {
			details = append(details, "No agitation")
		} else if schemeID != r.getDevelopSchemeID() {
			details = append(details, describeScheme(r.schemes[schemeID]))
		}
		isDevelop := step.Kind == api.StepKindDevelop
		if isDevelop {
			step.Seconds = r.BaseSeconds
		}
		views[index] = stepView{
			Name:      step.Name,
			Duration:  formatDuration(step.Seconds),
			Details:   strings.Join(append(details, collectTexts(step.Note)...), " · "),
			IsDevelop: isDevelop,
		}
	}
	return views
}

// listCredits names the author, or each document that a time comes from.
func (r recipe) listCredits(publication *api.Publication) []string {
	if r.AuthorName != nil {
		return []string{"Shared by " + *r.AuthorName + " in the Wetside community."}
	}
	sourceIDs := collectTexts(publication.SourceID)
	for _, variation := range r.Variations {
		if variation.Published != nil {
			sourceIDs = append(sourceIDs, collectTexts(variation.Published.SourceID)...)
		}
	}
	credits := collectTexts(publication.Citation)
	for _, source := range r.sources {
		if slices.Contains(sourceIDs, source.ID) {
			credits = append(credits, describeSource(source))
		}
	}
	if len(credits) == 0 {
		return []string{"Added by a Wetside curator."}
	}
	return credits
}

func describeSource(source api.SourceDocument) string {
	description := strings.Join(collectTexts(&source.Publisher, &source.Title, &source.Edition), ", ") + "."
	if source.TranscribedBy != nil {
		description += " Transcribed by " + *source.TranscribedBy + "."
	}
	return description
}
