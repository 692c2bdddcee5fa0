package consults_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/push"
)

const meetingLink = "https://meet.example.org/room"

// threadFixture is one open meeting request with its owner and a staff member.
type threadFixture struct {
	server       *apitest.Server
	owner, staff *apitest.Client
	path         string
}

func newThreadFixture(t *testing.T) threadFixture {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.CreateResearcher(t)
	consultation := apitest.Post[api.Consultation](t, owner, "/consults", buildMeetingRequest(server, 48))
	return threadFixture{server: server, owner: owner, staff: server.CreateStaff(t), path: "/consults/" + consultation.ID.String()}
}

func (f threadFixture) sendReply(t *testing.T, author *apitest.Client) apitest.Response {
	t.Helper()
	return author.Send(t, http.MethodPost, f.path+"/messages", api.NewConsultMessage{Text: "Try 18 °C."})
}

func (f threadFixture) sendSchedule(t *testing.T, delay time.Duration, link string) apitest.Response {
	t.Helper()
	schedule := api.MeetingSchedule{MeetingAt: f.server.Clock.Now().Add(delay), MeetingLink: link}
	return f.staff.Send(t, http.MethodPost, "/staff"+f.path+"/schedule", schedule)
}

func (f threadFixture) getConsultation(t *testing.T) api.Consultation {
	t.Helper()
	return apitest.Get[api.Consultation](t, f.owner, f.path)
}

func TestStaffReplySetsAnswered(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)

	fixture.sendReply(t, fixture.staff).RequireSuccess(t)

	assert.Equal(t, api.ConsultStatusAnswered, fixture.getConsultation(t).Status)
}

func TestOwnerReplyDoesNotReopenAnsweredConsultation(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	fixture.sendReply(t, fixture.staff).RequireSuccess(t)

	fixture.sendReply(t, fixture.owner).RequireSuccess(t)

	assert.Equal(t, api.ConsultStatusAnswered, fixture.getConsultation(t).Status)
}

func TestRepliesKeepScheduledStatus(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	fixture.sendSchedule(t, time.Hour, meetingLink).RequireSuccess(t)

	fixture.sendReply(t, fixture.owner).RequireSuccess(t)
	fixture.sendReply(t, fixture.staff).RequireSuccess(t)

	assert.Equal(t, api.ConsultStatusScheduled, fixture.getConsultation(t).Status)
}

func TestNeedsReplyFollowsLastAuthor(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	for _, author := range []*apitest.Client{fixture.staff, fixture.owner} {
		fixture.sendReply(t, author).RequireSuccess(t)

		summary := apitest.Get[api.ConsultationPage](t, fixture.owner, "/consults").Items[0]
		assert.Equal(t, author == fixture.owner, summary.NeedsReply)
	}
}

func TestReplyMovesConsultationToTheTopOfTheList(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	apitest.Post[api.Consultation](t, fixture.owner, "/consults", buildQuestion("A later question"))

	fixture.sendReply(t, fixture.staff).RequireSuccess(t)

	page := apitest.Get[api.ConsultationPage](t, fixture.owner, "/consults")
	assert.Equal(t, fixture.getConsultation(t).ID, page.Items[0].ID)
}

func TestRepeatedReplyIsStoredOnce(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	reply := api.NewConsultMessage{Text: "Thanks.", IdempotencyKey: new(uuid.New())}
	apitest.Post[api.Consultation](t, fixture.owner, fixture.path+"/messages", reply)

	consultation := apitest.Post[api.Consultation](t, fixture.owner, fixture.path+"/messages", reply)

	assert.Len(t, consultation.Messages, 2)
}

func TestReschedulingReplacesTimeAndLink(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	fixture.sendSchedule(t, time.Hour, meetingLink).RequireSuccess(t)
	expected := api.MeetingSchedule{
		MeetingAt:   fixture.server.Clock.Now().Add(2 * time.Hour).Truncate(time.Minute),
		MeetingLink: "https://meet.example.org/other",
	}

	apitest.Post[api.Consultation](t, fixture.staff, "/staff"+fixture.path+"/schedule", expected)

	actual := fixture.getConsultation(t)
	assert.Equal(t, &expected.MeetingAt, actual.MeetingAt)
	assert.Equal(t, &expected.MeetingLink, actual.MeetingLink)
}

func TestMeetingLinkIsTrimmedAndGetsALowerCaseScheme(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)

	fixture.sendSchedule(t, time.Hour, " HTTPS://meet.example.org/Room ").RequireSuccess(t)

	assert.Equal(t, new("https://meet.example.org/Room"), fixture.getConsultation(t).MeetingLink)
}

func TestMeetingLinkMustBeHTTPS(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)

	for _, link := range []string{"", "meet.example.org", "http://meet.example.org", "https://", "https://example.org/a b"} {
		fixture.sendSchedule(t, time.Hour, link).RequireError(t, http.StatusBadRequest, "meeting_link_not_https")
	}
}

func TestPastMeetingIsRefused(t *testing.T) {
	t.Parallel()
	newThreadFixture(t).sendSchedule(t, -time.Hour, meetingLink).RequireError(t, http.StatusBadRequest, "meeting_in_past")
}

func TestClosedConsultationIsReadOnly(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)

	apitest.Post[api.Consultation](t, fixture.owner, fixture.path+"/close", nil)

	fixture.sendReply(t, fixture.owner).RequireError(t, http.StatusConflict, "consultation_closed")
	fixture.sendSchedule(t, time.Hour, meetingLink).RequireError(t, http.StatusConflict, "consultation_closed")
}

func TestEachStaffActionNotifiesOwner(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	pushToken := fixture.owner.RegisterDevice(t)

	fixture.sendReply(t, fixture.staff).RequireSuccess(t)
	fixture.sendSchedule(t, time.Hour, meetingLink).RequireSuccess(t)
	fixture.sendSchedule(t, 2*time.Hour, meetingLink).RequireSuccess(t)
	apitest.Post[api.Consultation](t, fixture.staff, fixture.path+"/close", nil)

	var expected []push.Message
	target := push.Target{ConsultationID: new(fixture.getConsultation(t).ID)}
	for _, body := range []string{
		"An expert has replied to your consultation.",
		"Your meeting is scheduled. Open it for the time and link.",
		"Your meeting has changed. Open it for the new time and link.",
		"An expert has closed your consultation.",
	} {
		expected = append(expected, push.Message{Token: pushToken, Title: "Diagnose a result", Body: body, Target: target})
	}
	assert.ElementsMatch(t, expected, fixture.server.WaitForPushes(t, pushToken, len(expected)))
}

func TestOwnerActionsSendNoPush(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	pushToken := fixture.owner.RegisterDevice(t)

	fixture.sendReply(t, fixture.owner).RequireSuccess(t)
	apitest.Post[api.Consultation](t, fixture.owner, fixture.path+"/close", nil)

	fixture.server.WaitForPushes(t, pushToken, 0)
}

func TestConsultationIsHiddenFromOtherResearchers(t *testing.T) {
	t.Parallel()
	fixture := newThreadFixture(t)
	otherUser := fixture.server.CreateResearcher(t)

	otherUser.Send(t, http.MethodGet, fixture.path, nil).RequireError(t, http.StatusNotFound, "not_found")
	otherUser.Send(t, http.MethodPost, fixture.path+"/close", nil).RequireError(t, http.StatusNotFound, "not_found")
	fixture.sendReply(t, otherUser).RequireError(t, http.StatusNotFound, "not_found")
	assert.Empty(t, apitest.Get[api.ConsultationPage](t, otherUser, "/consults").Items)
}
