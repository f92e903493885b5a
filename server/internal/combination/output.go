package combination

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"wetside/server/api"
)

// ToAPI returns the record as viewerID sees it; uuid.Nil is an anonymous viewer.
func (r Record) ToAPI(viewerID uuid.UUID) api.Combination {
	output := api.Combination{
		ID:                     r.ID,
		OwnerID:                r.OwnerID,
		Film:                   r.Film,
		Manufacturer:           r.Manufacturer,
		Format:                 r.Format,
		ApplicableFormats:      r.ApplicableFormats,
		Ei:                     r.EI,
		Developer:              r.Developer,
		Dilution:               r.Dilution,
		Process:                r.Process,
		BaseSeconds:            r.BaseSeconds,
		BaseTempC:              r.BaseTempC,
		TemperatureCompensated: r.TemperatureCompensated,
		AgitationSchemeID:      r.AgitationSchemeID,
		Notes:                  r.Notes,
		Publication:            r.Publication,
		Variations:             convertAll(r.Variations, Variation.toAPI),
		Steps:                  convertAll(r.Steps, Step.toAPI),
		Shared:                 r.Shared,
		RatingAvg:              r.ComputeRatingAverage(),
		RatingCount:            r.RatingCount,
		UseCount:               r.UseCount,
		UpdatedAt:              api.Instant{Time: r.UpdatedAt},
		Deleted:                r.Deleted,
	}
	if r.Shared {
		output.Photos = convertAll(r.Photos, Photo.ToAPI)
	}
	switch {
	case r.IsCatalogue():
		output.Source = api.SourceCatalogue
	case r.IsOwnedBy(viewerID):
		output.Source = api.SourceMine
	default:
		output.Source = api.SourceCommunity
		output.AuthorName = r.AuthorName
		output.Photos = slices.DeleteFunc(output.Photos, func(photo api.Photo) bool {
			return photo.Status != api.PhotoStatusReady
		})
	}
	return output
}

// ConvertRecords applies ToAPI to each record. The result is never nil.
func ConvertRecords(records []Record, viewerID uuid.UUID) []api.Combination {
	return convertAll(records, func(record Record) api.Combination { return record.ToAPI(viewerID) })
}

// ConvertSchemes applies ToAPI to each scheme. The result is never nil.
func ConvertSchemes(schemes []Scheme) []api.AgitationScheme {
	return convertAll(schemes, Scheme.ToAPI)
}

// ToAPI returns the scheme's representation.
func (s Scheme) ToAPI() api.AgitationScheme {
	return api.AgitationScheme{
		ID:              s.ID,
		OwnerID:         s.OwnerID,
		Name:            s.Name,
		InitialSeconds:  s.InitialSeconds,
		IntervalSeconds: s.IntervalSeconds,
		AgitateSeconds:  s.AgitateSeconds,
		CustomEvents:    append([]api.AgitationEvent{}, s.CustomEvents...),
		InversionCount:  s.InversionCount,
		UpdatedAt:       api.Instant{Time: s.UpdatedAt},
		Deleted:         s.Deleted,
	}
}

// ToAPI returns the photo's representation.
func (p Photo) ToAPI() api.Photo {
	return api.Photo{
		ID:            p.ID,
		Status:        p.Status,
		Width:         p.Width,
		Height:        p.Height,
		ThumbnailPath: fmt.Sprintf("/photos/%s/%s", p.ID, api.PhotoSizeThumbnail),
		DisplayPath:   fmt.Sprintf("/photos/%s/%s", p.ID, api.PhotoSizeDisplay),
	}
}

func (v Variation) toAPI() api.Variation {
	return api.Variation{ID: v.ID, TempC: v.TempC, Seconds: v.Seconds, Computed: v.Computed, Published: v.Published}
}

func (s Step) toAPI() api.Step {
	return api.Step{
		ID:                s.ID,
		Order:             s.Position,
		Name:              s.Name,
		Kind:              s.Kind,
		Seconds:           s.Seconds,
		UseAgitation:      s.UseAgitation,
		AgitationSchemeID: s.AgitationSchemeID,
		TempC:             s.TempC,
		TempCMax:          s.TempCMax,
		Note:              s.Note,
	}
}

func convertAll[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
