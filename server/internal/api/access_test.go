package api_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

var (
	publicOperationIDs = []string{"getHealth", "requestPasscode", "verifyPasscode", "downloadExport"}
	// ungatedOperationIDs need a session but no active couple.
	ungatedOperationIDs = []string{
		"refreshSession", "deleteSession", "getMe", "updateMe", "deleteMe", "createInviteCode", "joinCouple", "setAnniversary",
		"dissolveCouple", "listCountryStates", "listNotifications", "markNotificationsRead", "getMediaUrl",
	}
)

const privateText = "private text"

type operation struct {
	id       string
	method   string
	isPublic bool
}

type sampleRequest struct {
	path string
	body any
}

// loadOperations reads openapi.yaml itself, because the embedded copy has Go names as operation ids.
func loadOperations(t *testing.T) []operation {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	var operations []operation
	for _, pathItem := range spec.Paths.Map() {
		for method, item := range pathItem.Operations() {
			operations = append(operations, operation{id: item.OperationID, method: method, isPublic: item.Security != nil && len(*item.Security) == 0})
		}
	}
	return operations
}

// forEachPrivateOperation fails for an operation without a sample, so a new one cannot go untested.
func forEachPrivateOperation(t *testing.T, samples map[string]sampleRequest, check func(operation, sampleRequest)) {
	for _, operation := range loadOperations(t) {
		if !operation.isPublic {
			require.Contains(t, samples, operation.id)
			check(operation, samples[operation.id])
		}
	}
}

// createPrivateData fills the owner's couple. It returns a function that builds one valid request per
// operation from the couple's ids, and the values that no outsider may see.
func createPrivateData(owner, partner *servertest.Client) (buildSamples func(coupleID uuid.UUID) map[string]sampleRequest, secrets []string) {
	owner.UpdateMe(JSON{"displayName": privateText}).RequireSuccess()
	trip := owner.CreateTrip(JSON{"title": privateText})
	memory := owner.CreatePhoto(JSON{"caption": privateText, "tripId": trip.ID})
	comment := partner.CreateComment(memory.ID, privateText)
	notificationID, avatarKey, unpostedKey := owner.ListNotifications()[0].ID, owner.UploadFile("avatar"), owner.UploadFile("photo")
	tripPath, memoryPath := "/trips/"+trip.ID.String(), "/memories/"+memory.ID.String()

	secrets = []string{privateText, owner.Email}
	for _, id := range []uuid.UUID{owner.UserID, owner.CoupleID, trip.ID, memory.ID, memory.MediaKey, memory.ThumbnailKey.MustGet(), comment.ID, notificationID, avatarKey, unpostedKey} {
		secrets = append(secrets, id.String())
	}
	return func(coupleID uuid.UUID) map[string]sampleRequest {
		return map[string]sampleRequest{
			"refreshSession":          {"/auth/refresh", nil},
			"deleteSession":           {"/auth/session", nil},
			"getMe":                   {"/me", nil},
			"updateMe":                {"/me", JSON{"avatarKey": avatarKey}},
			"deleteMe":                {"/me", nil},
			"createInviteCode":        {"/couples/code", nil},
			"joinCouple":              {"/couples/join", JSON{"code": "OOOOOOOO"}},
			"setAnniversary":          {"/couples/anniversary", JSON{"anniversary": "2020-01-01"}},
			"dissolveCouple":          {"/couples/" + owner.CoupleID.String(), nil},
			"listCountryStates":       {"/states", nil},
			"markCountriesCelebrated": {"/states/celebrated", JSON{"coupleId": coupleID, "iso2s": []string{"IT"}}},
			"putScratch":              {"/scratch/FR", JSON{"coupleId": coupleID, "progress": 1}},
			"deleteScratch":           {"/scratch/FR", nil},
			"askPartner":              {"/ask/FR", nil},
			"listNotifications":       {"/notifications", nil},
			"markNotificationsRead":   {"/notifications/read", JSON{"ids": []uuid.UUID{notificationID}}},
			"listTrips":               {"/trips", nil},
			"createTrip":              {"/trips", JSON{"id": trip.ID, "coupleId": coupleID, "iso2": "IT", "startDate": "2020-01-01"}},
			"updateTrip":              {tripPath, JSON{"note": "Changed"}},
			"deleteTrip":              {tripPath, nil},
			"createUploadUrl":         {"/media/upload-url", JSON{"coupleId": coupleID, "kind": "photo", "contentType": "image/jpeg", "sizeBytes": 1}},
			"getMediaUrl":             {"/media/" + memory.MediaKey.String(), nil},
			"listAlbumCountries":      {"/album/countries", nil},
			"listMemories":            {"/memories", nil},
			"createMemory":            {"/memories", JSON{"id": memory.ID, "coupleId": coupleID, "iso2": "IT", "kind": "photo", "mediaKey": unpostedKey}},
			"getMemory":               {memoryPath, nil},
			"updateMemory":            {memoryPath, JSON{"caption": "Changed"}},
			"deleteMemory":            {memoryPath, nil},
			"listComments":            {"/comments?memoryId=" + memory.ID.String(), nil},
			"createComment":           {"/comments", JSON{"id": comment.ID, "memoryId": memory.ID, "text": "Changed"}},
			"deleteComment":           {"/comments/" + comment.ID.String(), nil},
			"createExport":            {"/exports", nil},
		}
	}, secrets
}

func TestOnlyExpectedOperationsArePublic(t *testing.T) {
	var actual []string
	for _, operation := range loadOperations(t) {
		if operation.isPublic {
			actual = append(actual, operation.id)
		}
	}
	assert.ElementsMatch(t, publicOperationIDs, actual)
}

func TestEveryPrivateOperationRefusesAnonymousCaller(t *testing.T) {
	server := startServer(t)
	owner, partner := server.CreateCoupleWithItaly()
	buildSamples, _ := createPrivateData(owner, partner)
	forEachPrivateOperation(t, buildSamples(owner.CoupleID), func(operation operation, sample sampleRequest) {
		assert.Equal(t, 401, server.NewClient().Send(operation.method, sample.path, sample.body).Status, operation.id)
	})
}

func TestEveryGatedOperationRefusesMemberOfPendingCouple(t *testing.T) {
	server := startServer(t)
	buildSamples, _ := createPrivateData(server.CreateCoupleWithItaly())
	user := server.CreateUser()
	user.CreateInviteCode()
	forEachPrivateOperation(t, buildSamples(user.GetMe().Couple.MustGet().ID), func(operation operation, sample sampleRequest) {
		if !slices.Contains(ungatedOperationIDs, operation.id) {
			user.Send(operation.method, sample.path, sample.body).RequireError(403, api.ErrorCodeCoupleRequired)
		}
	})
}

func TestNoOperationRevealsOrChangesAnotherCouplesData(t *testing.T) {
	server := startServer(t)
	owner, partner := server.CreateCoupleWithItaly()
	buildSamples, secrets := createPrivateData(owner, partner)
	expectedData, expectedNotifications := readCoupleData(owner), owner.ListNotifications()

	forEachPrivateOperation(t, buildSamples(owner.CoupleID), func(operation operation, withOwnersCoupleID sampleRequest) {
		outsider, _ := server.CreateCoupleWithItaly()
		for _, sample := range []sampleRequest{withOwnersCoupleID, buildSamples(outsider.CoupleID)[operation.id]} {
			response := outsider.Send(operation.method, sample.path, sample.body)
			assert.Less(t, response.Status, 500, operation.id)
			for _, secret := range secrets {
				assert.NotContains(t, string(response.Body), secret, operation.id)
				if strings.Contains(sample.path, secret) {
					assert.Equal(t, 404, response.Status, operation.id)
				}
			}
		}
	})
	assert.Equal(t, expectedData, readCoupleData(owner))
	assert.Equal(t, expectedNotifications, owner.ListNotifications())
}
