package recordsync_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestInvalidRecordGetsAFieldError(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	develop := servertest.NewStep(1, api.StepKindDevelop, nil)
	variation := object{"id": uuid.New(), "tempC": 22, "seconds": 665, "computed": true}
	withFix := func(overrides object) object {
		return object{"steps": []object{develop, servertest.NewStep(2, api.StepKindFix, overrides)}}
	}

	for name, test := range map[string]struct {
		overrides object
		field     string
		code      api.FieldErrorCode
	}{
		"empty film":            {object{"film": ""}, "film", "too_short"},
		"blank film":            {object{"film": "  "}, "film", "invalid"},
		"long film":             {object{"film": strings.Repeat("é", 61)}, "film", "too_long"},
		"null film":             {object{"film": nil}, "film", "invalid"},
		"NUL in notes":          {object{"notes": "a\x00b"}, "notes", "invalid"},
		"EI of zero":            {object{"ei": 0}, "ei", "too_small"},
		"fractional EI":         {object{"ei": 400.5}, "ei", "invalid"},
		"EI as text":            {object{"ei": "400"}, "ei", "invalid"},
		"long base time":        {object{"baseSeconds": 7201}, "baseSeconds", "too_large"},
		"unknown process":       {object{"process": "k14"}, "process", "invalid"},
		"impossible date":       {object{"updatedAt": "2024-02-31T10:00:00Z"}, "updatedAt", "invalid"},
		"date before 1970":      {object{"updatedAt": "0000-01-01T00:00:00Z"}, "updatedAt", "invalid"},
		"malformed scheme id":   {object{"agitationSchemeId": "ilford"}, "agitationSchemeId", "invalid"},
		"no steps":              {object{"steps": []object{}}, "steps", "too_few"},
		"sixteen steps":         {object{"steps": slices.Repeat([]object{develop}, 16)}, "steps", "too_many"},
		"no develop step":       {object{"steps": []object{servertest.NewStep(1, api.StepKindFix, nil)}}, "steps", "one_develop_step"},
		"two develop steps":     {withFix(object{"kind": "develop"}), "steps", "one_develop_step"},
		"short step":            {withFix(object{"seconds": 4}), "steps.1.seconds", "too_small"},
		"NUL in a step":         {withFix(object{"note": "\x00"}), "steps.1.note", "invalid"},
		"repeated step id":      {withFix(object{"id": develop["id"]}), "steps.1.id", "duplicate"},
		"repeated step order":   {withFix(object{"order": 1}), "steps.1.order", "duplicate"},
		"variation has no time": {object{"variations": []object{{"tempC": 22}}}, "variations.0.seconds", "required"},
		"repeated variation id": {object{"variations": []object{variation, variation}}, "variations.1.id", "duplicate"},
		"computed colour time":  {object{"process": "c41"}, "variations.0.computed", "invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			client := ann.WithTest(t)

			fields := client.Put(servertest.BuildRecordPath(uuid.New()), client.NewRecordBody(test.overrides)).RequireFieldErrors()

			assert.Equal(t, map[string]api.FieldErrorCode{test.field: test.code}, fields)
		})
	}
}

func TestFieldNameInAnotherCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	// Go encodes map keys in order, so the variant follows the real field.
	record := ann.CreateRecord(object{"baseSeconds": 780, "baseseconds": -1})

	assert.Equal(t, 780, record.BaseSeconds)
}

func TestLongestTextIsStored(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	for _, unit := range []string{"🎞", "각", "ﷺ", "a1", "'\\"} {
		text := string([]rune(strings.Repeat(unit, 60))[:60])
		record := ann.CreateSharedRecord(object{"film": text, "developer": text, "manufacturer": text})

		assert.Equal(t, text, record.Film)
	}
}
