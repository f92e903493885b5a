package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/config"
	"wetside/server/internal/servertest"
)

type object = servertest.Object

// fixture is a shared record of author that reporter has reported.
type fixture struct {
	server                    *servertest.Server
	author, reporter, curator servertest.Client
	recordID                  uuid.UUID
	recordPath                string
}

func createReportedRecord(t *testing.T, options ...servertest.Option) fixture {
	t.Parallel()
	server := servertest.Start(t, options...)
	f := fixture{server: server, author: server.SignIn("Ann"), reporter: server.SignIn("Bob"), curator: server.SignInCurator("Cleo")}
	f.recordID = f.author.CreateSharedRecord(nil).ID
	f.recordPath = servertest.BuildRecordPath(f.recordID)
	f.reporter.Post(f.recordPath+"/reports", object{"reason": "spam", "comment": "Advert\r\nBcc: eve@example.com"}).RequireSuccess()
	return f
}

func (f fixture) listReports() []api.Report {
	return servertest.Decode[api.ReportPage](f.curator.Get("/reports")).Items
}

func (f fixture) closeFirstReport(action string) {
	f.curator.Post("/reports/"+f.listReports()[0].ID.String()+"/"+action, nil).RequireSuccess()
}

func TestQueueShowsTheReportWithItsRecord(t *testing.T) {
	f := createReportedRecord(t)

	reports := f.listReports()

	require.Len(t, reports, 1)
	assert.Equal(t, api.ReportReasonSpam, reports[0].Reason)
	assert.Equal(t, f.curator.GetRecord(f.recordID), reports[0].Combination)
}

func TestCuratorIsMailedTheQuotedComment(t *testing.T) {
	f := createReportedRecord(t)
	f.server.StartWorker()

	message := f.server.Inbox.WaitForMessage()

	assert.Equal(t, "cleo@example.com", message.To)
	assert.Contains(t, message.Body, `"Advert\r\nBcc: eve@example.com"`)
}

func TestRepeatedReportReplacesTheOpenOne(t *testing.T) {
	f := createReportedRecord(t)

	f.reporter.Post(f.recordPath+"/reports", object{"reason": "dangerous"}).RequireSuccess()

	reports := f.listReports()
	require.Len(t, reports, 1)
	assert.Equal(t, api.ReportReasonDangerous, reports[0].Reason)
}

func TestQueueIsPagedOldestFirst(t *testing.T) {
	f := createReportedRecord(t)
	f.server.SignIn("Eve").Post(f.recordPath+"/reports", object{"reason": "other"}).RequireSuccess()

	first := servertest.Decode[api.ReportPage](f.curator.Get("/reports?limit=1"))
	second := servertest.Decode[api.ReportPage](f.curator.Get("/reports?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, api.ReportReasonSpam, first.Items[0].Reason)
	assert.Equal(t, api.ReportReasonOther, second.Items[0].Reason)
	assert.Nil(t, second.NextCursor)
}

func TestReportCanNameOnlyAPhotoOfItsRecord(t *testing.T) {
	f := createReportedRecord(t)
	photo := combination.Photo{ID: uuid.New(), CombinationID: f.recordID, Status: api.PhotoStatusReady}
	require.NoError(t, f.server.DB.Create(&photo).Error)

	f.reporter.Post(f.recordPath+"/reports", object{"reason": "offensive", "photoId": photo.ID}).RequireSuccess()
	f.reporter.Post(f.recordPath+"/reports", object{"reason": "offensive", "photoId": uuid.New()}).RequireError(http.StatusBadRequest)

	assert.Equal(t, &photo.ID, f.listReports()[0].PhotoID)
}

func TestDismissalLeavesTheRecordShared(t *testing.T) {
	f := createReportedRecord(t)

	f.closeFirstReport("dismiss")

	assert.Empty(t, f.listReports())
	assert.Len(t, f.reporter.ListCommunityIDs(""), 1)
}

func TestHiddenRecordRemainsPrivateToItsAuthor(t *testing.T) {
	f := createReportedRecord(t)
	cursor := f.author.Pull("").NextCursor

	f.closeFirstReport("hide")

	f.reporter.Get(f.recordPath).RequireError(http.StatusNotFound)
	pulled := f.author.Pull("since=" + cursor).Items
	require.Len(t, pulled, 1)
	assert.False(t, pulled[0].Shared || pulled[0].Deleted)
}

func TestHiddenRecordCannotBeSharedAgain(t *testing.T) {
	f := createReportedRecord(t)
	f.closeFirstReport("hide")
	f.author.Put(f.recordPath, f.author.NewRecordBody(nil)).RequireSuccess()

	failure := f.author.Post(f.recordPath+"/share", nil).RequireError(http.StatusForbidden)

	assert.Equal(t, api.ErrorCodeRecordHidden, failure.Code)
}

func TestQueueOmitsARecordWhileItIsPrivate(t *testing.T) {
	f := createReportedRecord(t)

	f.author.Delete(f.recordPath + "/share").RequireSuccess()
	assert.Empty(t, f.listReports())

	f.author.Post(f.recordPath+"/share", nil).RequireSuccess()
	assert.Len(t, f.listReports(), 1)
}

func TestReportsAreRateLimited(t *testing.T) {
	f := createReportedRecord(t, func(settings *config.Config) { settings.RateLimits.ReportsPerHour = 1 })

	f.reporter.Post(f.recordPath+"/reports", object{"reason": "spam"}).RequireError(http.StatusTooManyRequests)
}
