package servertest

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/combination"
)

// NewSchemeBody returns a valid body for PUT /agitation-schemes/{id}.
func NewSchemeBody(overrides Object) Object {
	body := Object{"name": "Gentle", "initialSeconds": 30, "intervalSeconds": 60, "agitateSeconds": 10, "updatedAt": time.Now()}
	maps.Copy(body, overrides)
	return body
}

// NewStep returns a valid item for the steps of a record.
func NewStep(order int, kind api.StepKind, overrides Object) Object {
	step := Object{"id": uuid.New(), "order": order, "name": string(kind), "kind": kind, "seconds": 780, "useAgitation": true}
	maps.Copy(step, overrides)
	return step
}

// CreateScheme uploads a new scheme and returns its id.
func (c Client) CreateScheme() uuid.UUID {
	c.t.Helper()
	return Decode[api.AgitationScheme](c.Put("/agitation-schemes/"+uuid.NewString(), NewSchemeBody(nil))).ID
}

// NewRecordBody returns a valid body for PUT /combinations/{id}. It uploads a
// scheme for it, unless overrides names one.
func (c Client) NewRecordBody(overrides Object) Object {
	c.t.Helper()
	body := Object{
		"film": "HP5 Plus", "manufacturer": "Ilford", "format": "35mm", "ei": 400,
		"developer": "ID-11", "dilution": "1+1", "process": "bw", "baseSeconds": 780, "baseTempC": 20,
		"variations": []Object{{"id": uuid.New(), "tempC": 22, "seconds": 665, "computed": true}},
		"steps":      []Object{NewStep(1, api.StepKindDevelop, nil), NewStep(2, api.StepKindFix, nil)},
		"updatedAt":  time.Now(),
	}
	if overrides["agitationSchemeId"] == nil {
		body["agitationSchemeId"] = c.CreateScheme()
	}
	maps.Copy(body, overrides)
	return body
}

// CreateRecord uploads a new private record.
func (c Client) CreateRecord(overrides Object) api.Combination {
	c.t.Helper()
	return Decode[api.Combination](c.Put(BuildRecordPath(uuid.New()), c.NewRecordBody(overrides)))
}

// CreateSharedRecord uploads and shares a new record.
func (c Client) CreateSharedRecord(overrides Object) api.Combination {
	c.t.Helper()
	return Decode[api.Combination](c.Post(BuildRecordPath(c.CreateRecord(overrides).ID)+"/share", nil))
}

// GetRecord returns a record that the client may read.
func (c Client) GetRecord(id uuid.UUID) api.Combination {
	c.t.Helper()
	return Decode[api.CombinationDetail](c.Get(BuildRecordPath(id))).Combination
}

// Rate sends the client's vote.
func (c Client) Rate(id uuid.UUID, stars int) Response {
	return c.Put(BuildRecordPath(id)+"/rating", Object{"stars": stars})
}

// Pull returns the client's changes for a query such as "since=3".
func (c Client) Pull(query string) api.SyncChanges {
	c.t.Helper()
	return Decode[api.SyncChanges](c.Get("/combinations?" + query))
}

// ListCommunityIDs returns the ids on one page of the community, in order.
func (c Client) ListCommunityIDs(query string) []uuid.UUID {
	c.t.Helper()
	return ListIDs(Decode[api.CommunityPage](c.Get("/community?" + query)).Items)
}

// CreateCatalogueRecord stores a catalogue record and the default scheme. Call
// it at most once, and not together with an import of the catalogue.
func (s *Server) CreateCatalogueRecord() combination.Record {
	s.t.Helper()
	scheme := combination.Scheme{Version: combination.Version{ID: uuid.New()}, Slug: new("ilford"), Name: "Ilford"}
	record := combination.Record{
		Version: combination.Version{ID: uuid.New()}, AgitationSchemeID: scheme.ID,
		Film: "HP5 Plus", Format: api.FilmFormatN35Mm, EI: 400, Developer: "ID-11", Dilution: "1+1",
		Process: api.ProcessBw, BaseSeconds: 780, BaseTempC: 20,
	}
	require.NoError(s.t, combination.SaveSchemes(s.DB, scheme))
	require.NoError(s.t, combination.Save(s.DB, record))
	return record
}

// BuildRecordPath returns "/combinations/{id}".
func BuildRecordPath(id uuid.UUID) string {
	return "/combinations/" + id.String()
}

// ListIDs returns the ids of records, in order.
func ListIDs(records []api.Combination) []uuid.UUID {
	var ids []uuid.UUID
	for _, record := range records {
		ids = append(ids, record.ID)
	}
	return ids
}

// RunConcurrently calls run with each index below count at once, and waits.
func RunConcurrently(count int, run func(index int)) {
	var running sync.WaitGroup
	for index := range count {
		running.Go(func() { run(index) })
	}
	running.Wait()
}
