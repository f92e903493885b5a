package router_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/servertest"
)

type fuzzRoute struct {
	method, path string
	body         object
}

// startFuzzTarget returns a curator and each route that takes JSON, with a valid body.
func startFuzzTarget(f *testing.F) (servertest.Client, []fuzzRoute) {
	server := servertest.Start(f)
	curator := server.SignInCurator("Cleo")
	sharedPath := servertest.BuildRecordPath(server.SignIn("Ann").CreateSharedRecord(nil).ID)
	recipe := curator.NewRecordBody(object{"agitationSchemeId": server.CreateCatalogueRecord().AgitationSchemeID, "notes": "Dense"})
	return curator, []fuzzRoute{
		{http.MethodPost, "/auth/code", object{"email": "ann@example.com", "language": "de"}},
		{http.MethodPost, "/auth/login", object{"provider": "email", "email": "ann@example.com", "token": "123456"}},
		{http.MethodPatch, "/me", object{"displayName": "Cleo", "termsAccepted": true}},
		{http.MethodPut, servertest.BuildRecordPath(curator.CreateSharedRecord(nil).ID), recipe},
		{http.MethodPut, "/catalogue/" + uuid.NewString(), recipe},
		{http.MethodPut, "/agitation-schemes/" + uuid.NewString(), servertest.NewSchemeBody(object{"customEvents": []object{{"offsetSeconds": 0, "seconds": 5}}})},
		{http.MethodPut, sharedPath + "/rating", object{"stars": 4}},
		{http.MethodPost, sharedPath + "/reports", object{"reason": "spam", "comment": "Advert"}},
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
		for fieldIndex := range len(route.body) {
			for _, value := range []string{`null`, `-1`, `1e999`, `400.0`, `"\u0000"`, `"\ud800"`, `"9999-12-31T23:59:59-23:59"`, `[{}]`} {
				f.Add(uint(index), uint(fieldIndex), value)
			}
		}
	}

	f.Fuzz(func(t *testing.T, routeIndex, fieldIndex uint, value string) {
		route := routes[routeIndex%uint(len(routes))]
		field := slices.Sorted(maps.Keys(route.body))[fieldIndex%uint(len(route.body))]
		body := maps.Clone(route.body)
		body[field] = value
		if json.Valid([]byte(value)) {
			body[field] = json.RawMessage(value)
		}
		requireNoServerError(t, curator.WithTest(t).Send(route.method, route.path, body))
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
		for _, path := range []string{"/community", "/combinations", "/reports"} {
			requireNoServerError(t, curator.WithTest(t).Get(path+"?"+url.Values{name: {value}}.Encode()))
		}
	})
}
