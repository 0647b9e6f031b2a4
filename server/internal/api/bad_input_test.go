package api_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/url"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/servertest"
)

const badInputSeed = 20270310

// badRequest is a valid sample with one part replaced.
type badRequest struct {
	path string
	body string
}

func TestEveryOperationRefusesBadInputAndChangesNothing(t *testing.T) {
	server := startServer(t)
	owner, partner := server.CreateCoupleWithItaly()
	buildSamples, _ := createPrivateData(owner, partner)
	samples := buildSamples(owner.CoupleID)
	samples["getHealth"] = sampleRequest{"/health", nil}
	samples["requestPasscode"] = sampleRequest{"/auth/code", JSON{"email": email}}
	samples["verifyPasscode"] = sampleRequest{"/auth/verify", JSON{"email": email, "code": server.RequestPasscode(email)}}
	samples["downloadExport"] = sampleRequest{"/exports/" + path.Base(owner.CreateExport().URL), nil}
	expectedDump, expectedMailCount := dumpDatabase(t, server), len(server.Mail.ListMessages())

	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	generator := badValueGenerator{rand.New(rand.NewPCG(badInputSeed, 0))}
	requestCount := 0
	for _, pattern := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		pathItem := spec.Paths.Value(pattern)
		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			operation := pathItem.GetOperation(method)
			require.Contains(t, samples, operation.OperationID)
			for _, request := range generator.generateRequests(t, pathItem, operation, samples[operation.OperationID]) {
				checkRequestRefused(t, owner, method, request)
				requestCount++
			}
			require.Equal(t, expectedDump, dumpDatabase(t, server), operation.OperationID)
		}
	}
	assert.Len(t, server.Mail.ListMessages(), expectedMailCount)
	t.Logf("sent %d requests", requestCount)
}

func TestEscapedSurrogatePairAndBackslashAreAccepted(t *testing.T) {
	response := startServer(t).CreateUser().Send("PATCH", "/me", `{"displayName": "\uD83C\udf0d \\ud83c \ufffd"}`)
	assert.Equal(t, "🌍 \\ud83c \ufffd", servertest.Decode[api.Me](response).User.DisplayName)
}

func TestEarliestAndLatestDatesAreAccepted(t *testing.T) {
	ana, _ := startServer(t).CreateCoupleWithItaly()
	ana.CreateTrip(JSON{"startDate": "1900-01-01", "endDate": "2100-12-31"})
	trip := ana.ListTrips("")[0]
	assert.Equal(t, []string{"1900-01-01", "2100-12-31"}, []string{trip.StartDate.String(), trip.EndDate.MustGet().String()})
}

func (g badValueGenerator) generateRequests(t *testing.T, pathItem *openapi3.PathItem, operation *openapi3.Operation, sample sampleRequest) []badRequest {
	validBody := ""
	if sample.body != nil {
		validBody = encodeJSON(t, sample.body)
	}
	requests := []badRequest{{sample.path, validBody + strings.Repeat(" ", api.MaxBodyBytes+1)}}
	for _, parameter := range slices.Concat(pathItem.Parameters, operation.Parameters) {
		for _, badPath := range g.generatePaths(parameter.Value, sample.path) {
			requests = append(requests, badRequest{badPath, validBody})
		}
	}
	if operation.RequestBody != nil {
		for _, body := range g.generateBodies(t, operation.RequestBody.Value.Content.Get("application/json").Schema.Value, sample.body.(JSON)) {
			requests = append(requests, badRequest{sample.path, body})
		}
	}
	return requests
}

// generatePaths relies on a path parameter being the last segment, as it is in every operation.
func (g badValueGenerator) generatePaths(parameter *openapi3.Parameter, samplePath string) []string {
	basePath, _, _ := strings.Cut(samplePath, "?")
	var paths []string
	for _, value := range g.generateStrings(parameter.Schema.Value) {
		switch {
		case parameter.In == openapi3.ParameterInQuery:
			paths = append(paths, basePath+"?"+url.Values{parameter.Name: {value}}.Encode())
		case value != "": // An empty segment selects no operation.
			paths = append(paths, path.Dir(basePath)+"/"+url.PathEscape(value))
		}
	}
	if parameter.In == openapi3.ParameterInQuery && parameter.Required {
		paths = append(paths, basePath)
	}
	return paths
}

func (g badValueGenerator) generateBodies(t *testing.T, schema *openapi3.Schema, validFields JSON) []string {
	validBody := encodeJSON(t, validFields)
	bodies := []string{"", "null", "[]", `"text"`, "1", validBody + "x", validBody + validBody, "\ufeff" + validBody}
	for range randomValueCount {
		bodies = append(bodies, validBody[:g.random.IntN(len(validBody))])
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		fields := maps.Clone(validFields)
		delete(fields, name)
		if slices.Contains(schema.Required, name) {
			bodies = append(bodies, encodeJSON(t, fields))
		}
		fields[name] = "placeholder"
		for _, value := range g.generateJSON(schema.Properties[name].Value) {
			bodies = append(bodies, strings.Replace(encodeJSON(t, fields), `"placeholder"`, value, 1))
		}
	}
	return bodies
}

// checkRequestRefused accepts only the codes of validation, because a refusal for another reason proves nothing.
func checkRequestRefused(t *testing.T, client *servertest.Client, method string, request badRequest) {
	description := fmt.Sprintf("%s %.100s with body %.300q", method, request.path, request.body)
	headers := map[string]string{"Content-Type": "application/json", "Authorization": "Bearer " + client.Token}
	response, err := servertest.SendRequest(t, method, client.Server.URL+request.path, headers, []byte(request.body))
	require.NoError(t, err, description)
	var body api.Error
	assert.NoError(t, json.Unmarshal(response.Body, &body), description)
	expectedResults := []string{"400 invalid_request", "413 body_too_large"}
	if strings.HasPrefix(request.path, "/exports/") {
		expectedResults = append(expectedResults, "401 unauthorized")
	}
	assert.Contains(t, expectedResults, fmt.Sprint(response.Status, " ", body.Code), description)
	assert.NotEmpty(t, body.Message, description)
}

func dumpDatabase(t *testing.T, server *servertest.Server) string {
	var dump string
	require.NoError(t, server.Database.QueryRowContext(t.Context(), "SELECT schema_to_xml('public', true, false, '')::text").Scan(&dump))
	return dump
}

func encodeJSON(t *testing.T, value any) string {
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return string(data)
}
