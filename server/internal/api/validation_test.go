package api_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

func TestInvalidScratchNamesFieldAndChangesNothing(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	for _, testCase := range []struct {
		iso2          string
		body          any
		expectedField string
	}{
		{"IT", `{"coupleId":`, "body"},
		{"IT", nil, "body"},
		{"IT", "[]", "body"},
		{"IT", JSON{"coupleId": ana.CoupleID}, "progress"},
		{"IT", JSON{"coupleId": ana.CoupleID, "progress": 1.01}, "progress"},
		{"IT", JSON{"coupleId": ana.CoupleID, "progress": -0.01}, "progress"},
		{"IT", JSON{"coupleId": ana.CoupleID, "progress": "1"}, "progress"},
		{"IT", JSON{"coupleId": ana.CoupleID, "progress": nil}, "progress"},
		{"IT", JSON{"coupleId": ana.CoupleID, "progress": 1, "revision": -1}, "revision"},
		{"IT", JSON{"coupleId": ana.CoupleID, "progress": 1, "revision": 1 << 40}, "revision"},
		{"IT", JSON{"coupleId": "not-a-uuid", "progress": 1}, "coupleId"},
		{"ZZ", JSON{"coupleId": ana.CoupleID, "progress": 1}, "iso2"},
		{"italy", JSON{"coupleId": ana.CoupleID, "progress": 1}, "iso2"},
	} {
		message := ana.Send("PUT", "/scratch/"+testCase.iso2, testCase.body).RequireError(400, api.ErrorCodeInvalidRequest)
		assert.Regexp(t, "^"+testCase.expectedField+": ", message)
	}
	assert.Empty(t, ana.GetStates())
}

func TestInvalidParameterOrFieldIsNamed(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	memoryID := ana.CreatePhoto(nil).ID
	for expectedField, response := range map[string]Response{
		"id":                 ana.Send("GET", "/memories/not-a-uuid", nil),
		"memoryId":           ana.Send("GET", "/comments", nil),
		"cursor":             ana.Send("GET", "/memories?cursor=%00", nil),
		"iso2":               ana.Send("GET", "/trips?iso2=ZZ", nil),
		"anniversary":        ana.SetAnniversary("2021-02-30"),
		"startDate":          ana.PostTrip(JSON{"startDate": "0000-01-01"}),
		"title":              ana.PostTrip(JSON{"title": strings.Repeat("a", 61)}),
		"note":               ana.PostTrip(JSON{"note": "a\x00b"}),
		"text":               ana.PostComment(memoryID, " \n "),
		"displayName":        ana.UpdateMe(JSON{"displayName": "   "}),
		"notifyPrefs.opened": ana.UpdateMe(JSON{"notifyPrefs": JSON{"opened": "no"}}),
		"sizeBytes":          ana.RequestUploadURL("photo", JSON{"sizeBytes": 0}),
	} {
		assert.Regexp(t, "^"+expectedField+": ", response.RequireError(400, api.ErrorCodeInvalidRequest))
	}
}

func TestDifferentlyCasedKeyDoesNotBypassValidation(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	body := fmt.Sprintf(`{"coupleId": %q, "progress": 0.1, "PROGRESS": 7}`, ana.CoupleID)
	assert.Equal(t, 0.1, servertest.Decode[api.CountryState](ana.Send("PUT", "/scratch/IT", body)).MyProgress)
}

func TestValidationErrorOmitsUsersValue(t *testing.T) {
	response := startServer(t).CreateUser().UpdateMe(JSON{"displayName": strings.Repeat(privateText, 9)})
	assert.NotContains(t, response.RequireError(400, api.ErrorCodeInvalidRequest), privateText)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	user := startServer(t).CreateUser()
	user.UpdateMe(JSON{"displayName": strings.Repeat("a", api.MaxBodyBytes)}).RequireError(413, api.ErrorCodeBodyTooLarge)
}

func TestEmptyListsAreAccepted(t *testing.T) {
	ana, _ := startServer(t).CreateActiveCouple()
	ana.Send("POST", "/notifications/read", JSON{"ids": []string{}}).RequireSuccess()
	ana.Send("POST", "/states/celebrated", JSON{"coupleId": ana.CoupleID, "iso2s": []string{}}).RequireSuccess()
}

func TestUnknownPathGetsErrorBody(t *testing.T) {
	servertest.Download(t, startServer(t).URL+"/dev/passcode").RequireError(404, api.ErrorCodeNotFound)
}
