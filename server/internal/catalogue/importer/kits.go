package importer

import (
	"fmt"
	"slices"
	"strings"

	"wetside/server/api"
)

const unstatedAgitationNote = "Agitation not stated by the source"

// kit is a colour process as colour-processes.csv defines it.
type kit struct {
	api.ColourKit
	// location is the file and line of the kit's first step.
	location string
	// overrides has one element per step.
	overrides []stepOverride
}

// stepOverride selects the values that a step takes from the record.
type stepOverride struct{ temperature, agitation bool }

func (b *builder) addKitStep(r *row) {
	process := api.Process(r.getChoice("process", "c41", "e6"))
	name := b.getDeveloper(r, process).Name
	b.getSourceID(r)
	if b.kits[name] == nil {
		b.kits[name] = &kit{
			ColourKit: api.ColourKit{Developer: name, Process: process, PushPullTimes: []api.PushPullTime{}},
			location:  r.location,
		}
	}
	current := b.kits[name]

	step := b.getKitStep(r)
	if expectedOrder := len(current.Steps) + 1; step.Order != expectedOrder {
		r.failf("order is %d, expected %d", step.Order, expectedOrder)
	}
	isDevelopStep := step.Kind == api.StepKindDevelop
	if isDevelopStep && current.findDevelopStep() != nil {
		r.failf("kit %q has a second develop step", name)
	}
	if isDevelopStep && (step.TempC == nil || !step.UseAgitation) {
		r.failf("a develop step requires temp_c and an agitation scheme")
	}
	followed := r.getChoice("follows_record", "", "temperature", "agitation")
	current.Steps = append(current.Steps, step)
	current.overrides = append(current.overrides, stepOverride{
		temperature: isDevelopStep || followed == "temperature",
		agitation:   isDevelopStep || followed == "agitation",
	})
}

func (b *builder) getKitStep(r *row) api.Step {
	step := api.Step{
		Order:    r.getInt("order", 1, maxStepCount),
		Name:     r.getName("step_name", maxStepNameLength),
		Kind:     getEnum[api.StepKind](r, "kind"),
		Seconds:  r.getInt("seconds", minStepSeconds, maxSeconds),
		TempC:    r.getOptionalTempC("temp_c"),
		TempCMax: r.getOptionalTempC("temp_c_max"),
		Note:     r.getOptionalText("notes"),
	}
	if step.TempCMax != nil && (step.TempC == nil || *step.TempCMax <= *step.TempC) {
		r.failf("temp_c_max %v must be greater than temp_c %q", *step.TempCMax, r.getText("temp_c"))
	}
	slug := r.getText("agitation_scheme_id")
	if slug != slugNone {
		step.UseAgitation = true
		step.AgitationSchemeID = new(b.getSchemeID(r))
	}
	if slug == slugUnspecified {
		step.Note = new(strings.TrimPrefix(r.getText("notes")+"; "+unstatedAgitationNote, "; "))
	}
	return step
}

func (b *builder) addPushPullTime(r *row) {
	current := b.getKit(r)
	entry := api.PushPullTime{
		Stops:             float64(r.getInt("push_stops", -5, 5)),
		TempC:             r.getTempC("temp_c"),
		Seconds:           r.getOptionalInt("seconds", minDevelopSeconds, maxSeconds),
		DeltaSeconds:      r.getOptionalInt("delta_seconds", -maxSeconds, maxSeconds),
		AgitationSchemeID: b.getSchemeID(r),
		SourceID:          b.getSourceID(r),
	}
	if r.hasValue("seconds") == r.hasValue("delta_seconds") {
		r.failf("exactly one of seconds and delta_seconds is required")
	}
	if r.err == nil {
		current.PushPullTimes = append(current.PushPullTimes, entry)
	}
}

func (b *builder) getKit(r *row) *kit {
	current := b.kits[r.getText("developer")]
	if current == nil {
		r.failf("developer %q has no steps in colour-processes.csv", r.getText("developer"))
	}
	return current
}

// collectKits adds the kits to the snapshot in the order of developers.csv.
func (b *builder) collectKits() error {
	for _, entry := range b.snapshot.Reference.Developers {
		current := b.kits[entry.Name]
		if current == nil {
			continue
		}
		if current.findDevelopStep() == nil {
			return fmt.Errorf("%s: kit %q has no develop step", current.location, entry.Name)
		}
		current.Steps = numberSteps(deriveID(idNamespace, "kit", entry.Name), current.Steps)
		b.snapshot.Reference.Kits = append(b.snapshot.Reference.Kits, current.ColourKit)
	}
	return nil
}

func (k *kit) findDevelopStep() *api.Step {
	index := slices.IndexFunc(k.Steps, func(step api.Step) bool { return step.Kind == api.StepKindDevelop })
	if index < 0 {
		return nil
	}
	return &k.Steps[index]
}

// buildSteps returns the kit's steps with the values that follow record.
func (k *kit) buildSteps(record api.Combination) []api.Step {
	steps := slices.Clone(k.Steps)
	for index, override := range k.overrides {
		step := &steps[index]
		if step.Kind == api.StepKindDevelop {
			step.Seconds = record.BaseSeconds
		}
		if override.temperature {
			step.TempC, step.TempCMax = &record.BaseTempC, nil
		}
		if override.agitation {
			// A step without a scheme uses the scheme of its record.
			step.AgitationSchemeID = nil
		}
	}
	return steps
}
