package combination

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
)

const defaultSchemeSlug = "ilford"

// BuildRecord turns a request into the record with the given version. It fills
// in defaults and validates the result. publication is nil outside the catalogue.
func BuildRecord(tx *gorm.DB, version Version, input api.RecipeInput, publication *api.Publication) (Record, error) {
	record := Record{
		Version:                version,
		Film:                   input.Film,
		Manufacturer:           input.Manufacturer,
		Format:                 api.FilmFormatN35Mm,
		ApplicableFormats:      input.ApplicableFormats,
		EI:                     input.Ei,
		Developer:              input.Developer,
		Dilution:               input.Dilution,
		Process:                input.Process,
		BaseSeconds:            input.BaseSeconds,
		BaseTempC:              input.BaseTempC,
		TemperatureCompensated: input.TemperatureCompensated && input.Process == api.ProcessBw,
		Notes:                  input.Notes,
		Publication:            publication,
		Variations:             convertAll(input.Variations, buildVariation),
		Steps:                  convertAll(input.Steps, buildStep),
	}
	if input.Format != nil {
		record.Format = *input.Format
	}
	if input.Steps == nil && record.requiresSteps() {
		record.Steps = []Step{buildDefaultStep(input.BaseSeconds)}
	}
	if !record.IsCatalogue() {
		// A member's record cannot claim that a maker published its times.
		for index := range record.Variations {
			record.Variations[index].Published = nil
		}
	}
	var err error
	if record.AgitationSchemeID, err = resolveSchemeID(tx, input.AgitationSchemeID); err != nil {
		return Record{}, err
	}
	return record, record.validate(tx)
}

func buildVariation(input api.VariationInput) Variation {
	return Variation{
		ID:        resolveChildID(input.ID),
		TempC:     input.TempC,
		Seconds:   input.Seconds,
		Computed:  input.Computed,
		Published: input.Published,
	}
}

func buildStep(input api.StepInput) Step {
	return Step{
		ID:                resolveChildID(input.ID),
		Position:          input.Order,
		Name:              input.Name,
		Kind:              input.Kind,
		Seconds:           input.Seconds,
		UseAgitation:      input.UseAgitation,
		AgitationSchemeID: input.AgitationSchemeID,
		TempC:             input.TempC,
		TempCMax:          input.TempCMax,
		Note:              input.Note,
	}
}

func buildDefaultStep(seconds int) Step {
	return Step{ID: uuid.New(), Position: 1, Name: "Develop", Kind: api.StepKindDevelop, Seconds: seconds, UseAgitation: true}
}

func resolveChildID(id *uuid.UUID) uuid.UUID {
	if id == nil {
		return uuid.New()
	}
	return *id
}

// resolveSchemeID returns uuid.Nil if the default scheme is not imported.
func resolveSchemeID(tx *gorm.DB, id *uuid.UUID) (uuid.UUID, error) {
	if id != nil {
		return *id, nil
	}
	var scheme Scheme
	err := tx.Where("slug = ?", defaultSchemeSlug).Find(&scheme).Error
	return scheme.ID, err
}
