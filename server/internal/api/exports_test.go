package api_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"io/fs"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/dev/fake"
	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

func readZIP(t *testing.T, response Response) map[string]string {
	data := response.RequireSuccess().Body
	reader, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	contents := map[string]string{}
	for _, file := range reader.File {
		content, err := fs.ReadFile(reader, file.Name)
		require.NoError(t, err)
		contents[file.Name] = string(content)
	}
	return contents
}

func TestExportHasEveryFileInItsCountrysDirectory(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	servertest.OpenCountry(ana, ben, "JP")
	ana.CreatePhoto(JSON{"takenAt": "2025-06-03", "caption": "../../caption"})
	server.Clock.Advance(time.Second)
	ben.PostMemory(ben.UploadFile("voice"), JSON{"kind": "voice"}).RequireSuccess()
	ben.PostMemory(ben.UploadFile("video"), JSON{"kind": "video", "iso2": "JP"}).RequireSuccess()

	export := ana.CreateExport()
	files := readZIP(t, servertest.Download(t, export.URL))
	delete(files, "album.json")
	assert.Equal(t, map[string]string{
		"Italy/2025-06-03 photo 001.jpg": servertest.FileContent,
		"Italy/2027-03-10 voice 002.m4a": servertest.FileContent,
		"Japan/2027-03-10 video 001.mp4": servertest.FileContent,
	}, files)
	assert.EqualValues(t, 3*len(servertest.FileContent), export.MediaSizeBytes)
}

func TestExportManifestHasCountriesTripsCaptionsAndComments(t *testing.T) {
	server := startServer(t)
	ana := server.SignIn("ana@example.com")
	server.Clock.Advance(time.Second)
	ben := server.SignIn("ben@example.com")
	servertest.PairUsers(ana, ben)
	servertest.OpenCountry(ana, ben, "IT")
	ana.SetAnniversary("2020-02-29").RequireSuccess()
	trip := ana.CreateTrip(JSON{"title": "Rome", "note": "Hot"})
	ben.CreateComment(ana.CreatePhoto(JSON{"caption": "Us <3", "tripId": trip.ID}).ID, "Lovely 😍")

	assert.JSONEq(t, fmt.Sprintf(`{
		"exportedAt": %[1]q, "partners": ["ana", "ben"], "anniversary": "2020-02-29",
		"countries": [{
			"iso2": "IT", "name": "Italy", "openedAt": %[1]q,
			"trips": [{"id": %[2]q, "title": "Rome", "startDate": "2025-06-01", "endDate": null, "note": "Hot"}],
			"memories": [{
				"file": "Italy/2025-06-01 photo 001.jpg", "kind": "photo", "author": "ana", "caption": "Us <3",
				"tripId": %[2]q, "takenAt": null, "postedAt": %[1]q,
				"comments": [{"author": "ben", "text": "Lovely 😍", "postedAt": %[1]q}]
			}]
		}]
	}`, "2027-03-10T09:00:01Z", trip.ID), readZIP(t, servertest.Download(t, ben.CreateExport().URL))["album.json"])
}

func TestExportLinkExpires(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateActiveCouple()
	link := ana.CreateExport().URL
	server.Clock.Advance(api.ExportLinkLifetime)
	servertest.Download(t, link).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestExportLinkStopsWorkingOnUnpairing(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	link := ana.CreateExport().URL
	ben.DissolveCouple().RequireSuccess()
	servertest.Download(t, link).RequireError(403, api.ErrorCodeCoupleRequired)
	servertest.PairUsers(ana, server.CreateUser())
	servertest.Download(t, link).RequireError(409, api.ErrorCodeCoupleMismatch)
}

func TestExportLinkStopsWorkingOnSignOut(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	link := ana.CreateExport().URL
	ana.Send("DELETE", "/auth/session", nil).RequireSuccess()
	servertest.Download(t, link).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestExportThatFailsPartWayBreaksConnectionAndIsNoValidZIP(t *testing.T) {
	server := startServer(t)
	ana, _ := server.CreateCoupleWithItaly()
	largeContent := make([]byte, 1<<20)
	_, err := server.Objects.PutObject(fake.Bucket, ana.CreatePhoto(nil).MediaKey.String(), map[string]string{}, bytes.NewReader(largeContent), int64(len(largeContent)), nil)
	require.NoError(t, err)
	server.Clock.Advance(time.Second)
	_, err = server.Objects.DeleteObject(fake.Bucket, ana.CreatePhoto(nil).MediaKey.String())
	require.NoError(t, err)

	response, err := servertest.SendRequest(t, "GET", ana.CreateExport().URL, nil, nil)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	_, err = zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	assert.ErrorIs(t, err, zip.ErrFormat)
}
