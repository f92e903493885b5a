package router_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/catalogue"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/servertest"
)

var roles = [...]string{"anonymous", "owner", "member", "curator"}

// expectedStatuses has the status that each role gets, in the order of roles.
// A record in the path is a shared record of the owner.
var expectedStatuses = map[string][len(roles)]int{
	"GET /healthz":                               {200, 200, 200, 200},
	"POST /auth/code":                            {204, 204, 204, 204},
	"POST /auth/login":                           {400, 400, 400, 400}, // A wrong code.
	"POST /auth/refresh":                         {401, 200, 200, 200},
	"POST /auth/logout":                          {401, 204, 204, 204},
	"GET /me":                                    {401, 200, 200, 200},
	"PATCH /me":                                  {401, 200, 200, 200},
	"DELETE /me":                                 {401, 204, 204, 204},
	"GET /catalogue":                             {200, 200, 200, 200},
	"PUT /catalogue/{id}":                        {401, 403, 403, 200},
	"DELETE /catalogue/{id}":                     {401, 403, 403, 204},
	"GET /combinations":                          {401, 200, 200, 200},
	"GET /combinations/{id}":                     {200, 200, 200, 200},
	"PUT /combinations/{id}":                     {401, 200, 403, 403},
	"DELETE /combinations/{id}":                  {401, 200, 403, 403},
	"PUT /agitation-schemes/{id}":                {401, 200, 403, 403},
	"DELETE /agitation-schemes/{id}":             {401, 200, 403, 403},
	"POST /combinations/{id}/share":              {401, 200, 403, 403},
	"DELETE /combinations/{id}/share":            {401, 200, 403, 403},
	"PUT /combinations/{id}/rating":              {401, 403, 200, 200},
	"PUT /combinations/{id}/uses/{sessionId}":    {401, 200, 200, 200},
	"GET /community":                             {200, 200, 200, 200},
	"POST /combinations/{id}/reports":            {401, 403, 204, 204},
	"GET /reports":                               {401, 403, 403, 200},
	"POST /reports/{id}/dismiss":                 {401, 403, 403, 204},
	"POST /reports/{id}/hide":                    {401, 403, 403, 204},
	"GET /blocks":                                {401, 200, 200, 200},
	"PUT /blocks/{id}":                           {401, 400, 204, 204}, // The id is the owner's.
	"DELETE /blocks/{id}":                        {401, 204, 204, 204},
	"GET /events":                                {101, 101, 101, 101},
	"PUT /combinations/{id}/photos/{photoId}":    {401, 415, 403, 403}, // The file is not an image.
	"DELETE /combinations/{id}/photos/{photoId}": {401, 204, 403, 403},
	"GET /photos/{photoId}/{size}":               {404, 404, 404, 404}, // An unknown photo.
}

func TestAccessTableCoversEveryOperation(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	require.NoError(t, document.Validate(t.Context()))

	for path, item := range document.Paths.Map() {
		for method := range item.Operations() {
			assert.Contains(t, expectedStatuses, method+" "+path)
		}
	}
}

func TestEveryRouteAnswersEachRoleWithoutLeakingPrivateData(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	schemeID := importDefaultScheme(t, server)

	for route, statuses := range expectedStatuses {
		f := createAccessFixture(t, server, schemeID)
		// The owner goes last, because its request can remove the record.
		for _, roleIndex := range []int{0, 2, 3, 1} {
			t.Run(route+" as "+roles[roleIndex], func(t *testing.T) {
				client := f.clients[roleIndex].WithTest(t)

				response := f.send(t, client, route)

				assert.Equal(t, statuses[roleIndex], response.Status, "body %s", response.Body)
				assert.NotContains(t, strings.ReplaceAll(string(response.Body), `"`+client.User.Email+`"`, ""), "@example.com")
				if roles[roleIndex] != "owner" {
					assert.NotContains(t, string(response.Body), f.privateID.String())
				}
			})
		}
	}
}

// importDefaultScheme imports a catalogue without records.
func importDefaultScheme(t testing.TB, server *servertest.Server) uuid.UUID {
	scheme := api.CatalogueScheme{ID: uuid.New(), Slug: "ilford"}
	_, err := catalogue.Import(t.Context(), server.DB, importer.Snapshot{Reference: api.CatalogueReference{Schemes: []api.CatalogueScheme{scheme}}})
	require.NoError(t, err)
	return scheme.ID
}

type accessFixture struct {
	clients   [len(roles)]servertest.Client
	privateID uuid.UUID
	paths     *strings.Replacer
	// body is valid for every route, because unknown fields are ignored.
	body object
}

func createAccessFixture(t *testing.T, server *servertest.Server, catalogueSchemeID uuid.UUID) accessFixture {
	suffix := uuid.NewString()[:8]
	owner, member, curator := server.SignIn("owner"+suffix), server.SignIn("member"+suffix), server.SignInCurator("curator"+suffix)
	record := owner.CreateSharedRecord(nil)
	body := owner.NewRecordBody(servertest.NewSchemeBody(object{
		"agitationSchemeId": catalogueSchemeID, "email": "new@example.org", "provider": "email", "token": "wrong", "stars": 4, "reason": "spam",
	}))
	cataloguePath := "/catalogue/" + uuid.NewString()
	curator.Put(cataloguePath, body).RequireSuccess()
	member.Post(servertest.BuildRecordPath(record.ID)+"/reports", body).RequireSuccess()
	var reportID string
	require.NoError(t, server.DB.Raw(`SELECT id FROM reports WHERE combination_id = ?`, record.ID).Scan(&reportID).Error)

	return accessFixture{
		clients:   [...]servertest.Client{server.NewAnonymousClient(), owner, member, curator},
		privateID: owner.CreateRecord(nil).ID,
		body:      body,
		paths: strings.NewReplacer(
			"/catalogue/{id}", cataloguePath,
			"/combinations/{id}", servertest.BuildRecordPath(record.ID),
			"/agitation-schemes/{id}", "/agitation-schemes/"+record.AgitationSchemeID.String(),
			"/reports/{id}", "/reports/"+reportID,
			"/blocks/{id}", "/blocks/"+owner.User.ID.String(),
			"{sessionId}", uuid.NewString(), "{photoId}", uuid.NewString(), "{size}", "display"),
	}
}

func (f accessFixture) send(t *testing.T, client servertest.Client, route string) servertest.Response {
	method, path, _ := strings.Cut(f.paths.Replace(route), " ")
	switch {
	case path == "/events":
		_, status := client.DialEvents()
		return servertest.Response{Status: status}
	case method == http.MethodPut && strings.Contains(path, "/photos/"):
		var content bytes.Buffer
		form := multipart.NewWriter(&content)
		require.NoError(t, form.WriteField("file", "text"))
		require.NoError(t, form.Close())
		client.Header = http.Header{"Content-Type": {form.FormDataContentType()}}
		return client.Put(path, &content)
	case method == http.MethodGet || method == http.MethodDelete:
		return client.Send(method, path, nil)
	default:
		return client.Send(method, path, f.body)
	}
}
