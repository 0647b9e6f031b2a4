package api_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/jobs"
	"twofoil/server/internal/servertest"
)

func TestDisplayNameIsTrimmedAndShownToPartner(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.UpdateMe(JSON{"displayName": "  Ana \n Sofía "}).RequireSuccess()
	assert.True(t, ana.GetMe().User.HasChosenName)
	assert.Equal(t, "Ana Sofía", ben.GetMe().Partner.MustGet().DisplayName)
}

func TestDisplayNameLengthCountsCodePoints(t *testing.T) {
	user := startServer(t).CreateUser()
	user.UpdateMe(JSON{"displayName": strings.Repeat("🌍", 30)}).RequireSuccess()
	user.UpdateMe(JSON{"displayName": strings.Repeat("🌍", 31)}).RequireError(400, api.ErrorCodeInvalidRequest)
}

func TestUpdatingOneToggleKeepsTheOthers(t *testing.T) {
	user := startServer(t).CreateUser()
	user.UpdateMe(JSON{"notifyPrefs": JSON{"opened": false}}).RequireSuccess()
	user.UpdateMe(JSON{"notifyPrefs": JSON{"email": false}}).RequireSuccess()
	assert.Equal(t, api.NotifyPrefs{AskScratch: true, YourTurn: true, Comment: true}, user.GetMe().User.NotifyPrefs)
}

func TestPartnerCanDownloadAvatar(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	key := ana.UploadFile("avatar")
	ana.UpdateMe(JSON{"avatarKey": key}).RequireSuccess()
	ben.Send("GET", "/media/"+key.String(), nil).RequireSuccess()
	assert.Equal(t, servertest.FileContent, string(servertest.Download(t, ben.GetMe().Partner.MustGet().AvatarURL.MustGet()).Body))
}

func TestFormerPartnerCannotDownloadAvatar(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	key := ana.UploadFile("avatar")
	ana.UpdateMe(JSON{"avatarKey": key}).RequireSuccess()
	ana.DissolveCouple().RequireSuccess()
	ben.Send("GET", "/media/"+key.String(), nil).RequireError(404, api.ErrorCodeNotFound)
}

func TestRepeatedAvatarUpdateSucceeds(t *testing.T) {
	user := startServer(t).CreateUser()
	key := user.UploadFile("avatar")
	user.UpdateMe(JSON{"avatarKey": key}).RequireSuccess()
	assert.Equal(t, key, servertest.Decode[api.Me](user.UpdateMe(JSON{"avatarKey": key})).User.AvatarKey.MustGet())
}

func TestReplacedAndRemovedAvatarsAreDeleted(t *testing.T) {
	server := startServer(t)
	user := server.CreateUser()
	user.UpdateMe(JSON{"avatarKey": user.UploadFile("avatar")}).RequireSuccess()
	user.UpdateMe(JSON{"avatarKey": user.UploadFile("avatar")}).RequireSuccess()
	assert.True(t, servertest.Decode[api.Me](user.UpdateMe(JSON{"avatarKey": nil})).User.AvatarURL.IsNull())
	server.Clock.Advance(jobs.ObjectDeletionMinAge)
	runCleanupJobs(server)
	assert.Zero(t, server.CountObjects())
}

func TestAvatarMustBeOwnAvatarUpload(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	for _, key := range []uuid.UUID{ben.UploadFile("avatar"), ana.UploadFile("photo"), uuid.New()} {
		ana.UpdateMe(JSON{"avatarKey": key}).RequireError(409, api.ErrorCodeUploadMissing)
	}
}

func TestAvatarUploadsAreLimitedTo30AnHour(t *testing.T) {
	user := startServer(t).CreateUser()
	responses := repeatConcurrently(31, func() Response { return user.RequestUploadURL("avatar", nil) })
	assert.Equal(t, map[int]int{200: 30, 429: 1}, countStatuses(responses))
}
