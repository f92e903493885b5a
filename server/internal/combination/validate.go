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

// validate checks the rules that openapi.yaml cannot express.
func (r Record) validate(tx *gorm.DB) error {
	fields := apierror.Fields{}
	r.checkVariations(fields)
	r.checkSteps(fields)
	if err := r.checkSchemeReferences(tx, fields); err != nil {
		return err
	}
	if len(fields) > 0 {
		return apierror.NewInvalid(fields)
	}
	return nil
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
