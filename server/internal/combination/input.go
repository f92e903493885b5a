package combination

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
)

const defaultSchemeSlug = "ilford"

// BuildRecord turns a request into the record with the given version. It fills
// in defaults and checks the rules that openapi.yaml cannot express.
// publication is nil outside the catalogue.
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

	fields := apierror.Fields{}
	record.checkVariations(fields)
	record.checkSteps(fields)
	if err := record.checkSchemeReferences(tx, fields); err != nil {
		return Record{}, err
	}
	if len(fields) > 0 {
		return Record{}, apierror.NewInvalid(fields)
	}
	return record, nil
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

// requiresSteps is false for a B&W catalogue record, which can run the user's
// default steps.
func (r Record) requiresSteps() bool {
	return !r.IsCatalogue() || r.Process != api.ProcessBw
}

func (r Record) checkVariations(fields apierror.Fields) {
	for index, variation := range r.Variations {
		if slices.ContainsFunc(r.Variations[:index], func(earlier Variation) bool { return earlier.ID == variation.ID }) {
			fields[fmt.Sprintf("variations.%d.id", index)] = api.FieldErrorCodeDuplicate
		}
		if variation.Computed && r.Process != api.ProcessBw {
			fields[fmt.Sprintf("variations.%d.computed", index)] = api.FieldErrorCodeInvalid
		}
	}
}

func (r Record) checkSteps(fields apierror.Fields) {
	developStepCount := 0
	for index, step := range r.Steps {
		if step.Kind == api.StepKindDevelop {
			developStepCount++
		}
		for _, earlier := range r.Steps[:index] {
			if earlier.ID == step.ID {
				fields[fmt.Sprintf("steps.%d.id", index)] = api.FieldErrorCodeDuplicate
			}
			if earlier.Position == step.Position {
				fields[fmt.Sprintf("steps.%d.order", index)] = api.FieldErrorCodeDuplicate
			}
		}
	}
	switch {
	case len(r.Steps) == 0 && r.requiresSteps():
		fields["steps"] = api.FieldErrorCodeTooFew
	case len(r.Steps) > 0 && developStepCount != 1:
		fields["steps"] = api.FieldErrorCodeOneDevelopStep
	}
}

// checkSchemeReferences accepts the owner's and the catalogue's schemes. Another
// member's scheme gets the same error as one that does not exist.
func (r Record) checkSchemeReferences(tx *gorm.DB, fields apierror.Fields) error {
	references := r.mapSchemeReferences()
	var allowedIDs []uuid.UUID
	err := tx.Model(&Scheme{}).
		Where("id IN ? AND (owner_id IS NULL OR owner_id = ?)", slices.Collect(maps.Values(references)), r.OwnerID).
		Pluck("id", &allowedIDs).Error
	if err != nil {
		return err
	}
	for path, id := range references {
		if !slices.Contains(allowedIDs, id) {
			fields[path] = api.FieldErrorCodeUnknownScheme
		}
	}
	return nil
}

// mapSchemeReferences returns each referenced scheme by the path of its field.
func (r Record) mapSchemeReferences() map[string]uuid.UUID {
	references := map[string]uuid.UUID{"agitationSchemeId": r.AgitationSchemeID}
	for index, step := range r.Steps {
		if step.AgitationSchemeID != nil {
			references[fmt.Sprintf("steps.%d.agitationSchemeId", index)] = *step.AgitationSchemeID
		}
	}
	return references
}
