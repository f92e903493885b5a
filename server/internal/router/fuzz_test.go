package router_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

type fuzzRoute struct {
	method, path string
	body         object
}

// startFuzzTarget returns a curator and each route that takes JSON, with a valid body.
func startFuzzTarget(t testing.TB) (servertest.Client, []fuzzRoute) {
	server := servertest.Start(t)
	curator := server.SignInCurator("Cleo")
	sharedPath := servertest.BuildRecordPath(server.SignIn("Ann").CreateSharedRecord(nil).ID)
	schemeID := importDefaultScheme(t, server)
	recipe := curator.NewRecordBody(object{
		"agitationSchemeId": schemeID, "notes": "Dense", "applicableFormats": []string{"120"}, "temperatureCompensated": true,
		"steps":       []object{servertest.NewStep(1, api.StepKindDevelop, object{"agitationSchemeId": schemeID, "tempC": 20, "tempCMax": 24, "note": "Tap"})},
		"variations":  []object{{"tempC": 22, "seconds": 665, "published": object{"secondsMax": 700, "caution": "Short"}}},
		"publication": object{"byManufacturer": true, "rotary": false, "agitationStated": true, "sourceId": "ilford", "citation": "Leaflet"},
		"deleted":     false,
	})
	return curator, []fuzzRoute{
		{http.MethodPost, "/auth/code", object{"email": "ann@example.com", "language": "de"}},
		{http.MethodPost, "/auth/login", object{"provider": "email", "email": "ann@example.com", "token": "123456"}},
		{http.MethodPatch, "/me", object{"displayName": "Cleo", "termsAccepted": true}},
		{http.MethodPut, servertest.BuildRecordPath(curator.CreateSharedRecord(nil).ID), recipe},
		{http.MethodPut, "/catalogue/" + uuid.NewString(), recipe},
		{http.MethodPut, "/agitation-schemes/" + uuid.NewString(), servertest.NewSchemeBody(object{"inversionCount": 4, "customEvents": []object{{"offsetSeconds": 0, "seconds": 5}}})},
		{http.MethodPut, sharedPath + "/rating", object{"stars": 4}},
		{http.MethodPost, sharedPath + "/reports", object{"reason": "spam", "comment": "Advert"}},
	}
}

type field struct {
	parent object
	name   string
}

// listFields includes the fields of nested objects, in a stable order.
func listFields(parent object) []field {
	var fields []field
	for _, name := range slices.Sorted(maps.Keys(parent)) {
		fields = append(fields, field{parent, name})
		switch value := parent[name].(type) {
		case object:
			fields = append(fields, listFields(value)...)
		case []object:
			fields = append(fields, listFields(value[0])...)
		}
	}
	return fields
}

func TestFuzzingStartsFromValidBodies(t *testing.T) {
	t.Parallel()
	curator, routes := startFuzzTarget(t)

	for _, route := range routes {
		response := curator.Send(route.method, route.path, route.body)

		assert.NotContains(t, string(response.Body), api.ErrorCodeInvalidRequest, route.path)
	}
}

func requireNoServerError(t *testing.T, response servertest.Response) {
	require.Less(t, response.Status, http.StatusInternalServerError, "body %s", response.Body)
}

func FuzzBodyNeverCausesAServerError(f *testing.F) {
	curator, routes := startFuzzTarget(f)
	for index, route := range routes {
		body, err := json.Marshal(route.body)
		require.NoError(f, err)
		f.Add(uint(index), body)
	}

	f.Fuzz(func(t *testing.T, routeIndex uint, body []byte) {
		route := routes[routeIndex%uint(len(routes))]
		requireNoServerError(t, curator.WithTest(t).Send(route.method, route.path, body))
	})
}

// Mutating one value of a valid body reaches the handlers, which most mutations
// of a whole body do not.
func FuzzFieldValueNeverCausesAServerError(f *testing.F) {
	curator, routes := startFuzzTarget(f)
	for index, route := range routes {
		for fieldIndex := range listFields(route.body) {
			for _, value := range []string{`null`, `-1`, `1e999`, `400.0`, `"\u0000"`, `"\ud800"`, `"9999-12-31T23:59:59-23:59"`, `[{}]`} {
				f.Add(uint(index), uint(fieldIndex), value)
			}
		}
	}

	f.Fuzz(func(t *testing.T, routeIndex, fieldIndex uint, value string) {
		route := routes[routeIndex%uint(len(routes))]
		fields := listFields(route.body)
		selected := fields[fieldIndex%uint(len(fields))]
		validValue := selected.parent[selected.name]
		defer func() { selected.parent[selected.name] = validValue }()
		selected.parent[selected.name] = value
		if json.Valid([]byte(value)) {
			selected.parent[selected.name] = json.RawMessage(value)
		}
		requireNoServerError(t, curator.WithTest(t).Send(route.method, route.path, route.body))
	})
}

func FuzzQueryNeverCausesAServerError(f *testing.F) {
	curator, _ := startFuzzTarget(f)
	for _, name := range []string{"q", "film", "developer", "dilution", "ei", "sort", "cursor", "since", "limit"} {
		for _, value := range []string{"hp5 1:1", `'\`, "\x00", "-1", "99999999999999999999", "created_at.9007199254740991." + uuid.NewString()} {
			f.Add(name, value)
		}
	}

	f.Fuzz(func(t *testing.T, name, value string) {
		for _, path := range []string{"/community", "/combinations", "/catalogue", "/reports"} {
			requireNoServerError(t, curator.WithTest(t).Get(path+"?"+url.Values{name: {value}}.Encode()))
		}
	})
}
