package catalogue

import (
	"wetside/server/api"
	"wetside/server/internal/combination"
)

func buildRecord(item api.Combination, nextRevision int64) combination.Record {
	record := combination.Record{
		Version:                combination.Version{ID: item.ID, UpdatedAt: item.UpdatedAt.Time, Revision: nextRevision},
		Film:                   item.Film,
		Manufacturer:           item.Manufacturer,
		Format:                 item.Format,
		ApplicableFormats:      item.ApplicableFormats,
		EI:                     item.Ei,
		Developer:              item.Developer,
		Dilution:               item.Dilution,
		Process:                item.Process,
		BaseSeconds:            item.BaseSeconds,
		BaseTempC:              item.BaseTempC,
		TemperatureCompensated: item.TemperatureCompensated,
		AgitationSchemeID:      item.AgitationSchemeID,
		Publication:            item.Publication,
	}
	for _, variation := range item.Variations {
		record.Variations = append(record.Variations, combination.Variation{
			ID:        variation.ID,
			TempC:     variation.TempC,
			Seconds:   variation.Seconds,
			Published: variation.Published,
		})
	}
	for _, step := range item.Steps {
		record.Steps = append(record.Steps, combination.Step{
			ID:                step.ID,
			Position:          step.Order,
			Name:              step.Name,
			Kind:              step.Kind,
			Seconds:           step.Seconds,
			UseAgitation:      step.UseAgitation,
			AgitationSchemeID: step.AgitationSchemeID,
			TempC:             step.TempC,
			TempCMax:          step.TempCMax,
			Note:              step.Note,
		})
	}
	return record
}

func buildScheme(scheme api.CatalogueScheme, nextRevision int64) combination.Scheme {
	return combination.Scheme{
		Version:         combination.Version{ID: scheme.ID, UpdatedAt: scheme.UpdatedAt.Time, Revision: nextRevision},
		Slug:            &scheme.Slug,
		Name:            scheme.Name,
		InitialSeconds:  scheme.InitialSeconds,
		IntervalSeconds: scheme.IntervalSeconds,
		AgitateSeconds:  scheme.AgitateSeconds,
		InversionCount:  scheme.InversionCount,
	}
}
