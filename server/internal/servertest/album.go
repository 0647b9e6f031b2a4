package servertest

import (
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
)

// FileContent is the content of every file that UploadFile stores.
const FileContent = "file content"

var contentTypesByKind = map[string]string{
	"photo": "image/jpeg", "video": "video/mp4", "voice": "audio/mp4", "thumbnail": "image/jpeg", "avatar": "image/jpeg",
}

// CreateCoupleWithItaly returns two new, paired users who have opened Italy and have nothing unread.
func (s *Server) CreateCoupleWithItaly() (memberA, memberB *Client) {
	s.t.Helper()
	memberA, memberB = s.CreateActiveCouple()
	OpenCountry(memberA, memberB, "IT")
	memberA.MarkNotificationsRead(memberA.ListNotifications())
	memberB.MarkNotificationsRead(memberB.ListNotifications())
	return memberA, memberB
}

// RequestUploadURL sends POST /media/upload-url for FileContent, with fields replacing the defaults.
func (c *Client) RequestUploadURL(kind string, fields JSON) Response {
	c.Server.t.Helper()
	defaults := JSON{"kind": kind, "contentType": contentTypesByKind[kind], "sizeBytes": len(FileContent)}
	return c.Send(http.MethodPost, "/media/upload-url", mergeFields(defaults, fields))
}

// UploadFile stores FileContent and returns its key.
func (c *Client) UploadFile(kind string) uuid.UUID {
	t := c.Server.t
	t.Helper()
	upload := Decode[api.CreateUploadURL200JSONResponse](c.RequestUploadURL(kind, nil))
	response, err := SendRequest(t, http.MethodPut, upload.URL, upload.Headers, []byte(FileContent))
	require.NoError(t, err)
	response.RequireSuccess()
	return upload.MediaKey
}

// PostMemory sends POST /memories for a photo of Italy, with fields replacing the defaults.
func (c *Client) PostMemory(mediaKey uuid.UUID, fields JSON) Response {
	c.Server.t.Helper()
	defaults := JSON{"id": uuid.New(), "coupleId": c.CoupleID, "iso2": "IT", "kind": "photo", "mediaKey": mediaKey}
	return c.Send(http.MethodPost, "/memories", mergeFields(defaults, fields))
}

// CreatePhoto uploads and posts a photo with a thumbnail.
func (c *Client) CreatePhoto(fields JSON) api.Memory {
	c.Server.t.Helper()
	return Decode[api.Memory](c.PostMemory(c.UploadFile("photo"), mergeFields(JSON{"thumbnailKey": c.UploadFile("thumbnail")}, fields)))
}

// GetMemory returns GET /memories/{id}.
func (c *Client) GetMemory(id uuid.UUID) api.Memory {
	c.Server.t.Helper()
	return Decode[api.Memory](c.Send(http.MethodGet, "/memories/"+id.String(), nil))
}

// ListMemories returns the page that a query string selects.
func (c *Client) ListMemories(query string) api.ListMemories200JSONResponse {
	c.Server.t.Helper()
	return Decode[api.ListMemories200JSONResponse](c.Send(http.MethodGet, "/memories?"+query, nil))
}

// PostTrip sends POST /trips for Italy, with fields replacing the defaults.
func (c *Client) PostTrip(fields JSON) Response {
	c.Server.t.Helper()
	defaults := JSON{"id": uuid.New(), "coupleId": c.CoupleID, "iso2": "IT", "startDate": "2025-06-01"}
	return c.Send(http.MethodPost, "/trips", mergeFields(defaults, fields))
}

// CreateTrip posts a trip and returns it.
func (c *Client) CreateTrip(fields JSON) api.Trip {
	c.Server.t.Helper()
	return Decode[api.Trip](c.PostTrip(fields))
}

// ListTrips returns the trips that a query string selects.
func (c *Client) ListTrips(query string) []api.Trip {
	c.Server.t.Helper()
	return Decode[api.ListTrips200JSONResponse](c.Send(http.MethodGet, "/trips?"+query, nil)).Trips
}

// PostComment sends POST /comments with a new id.
func (c *Client) PostComment(memoryID uuid.UUID, text string) Response {
	c.Server.t.Helper()
	return c.Send(http.MethodPost, "/comments", JSON{"id": uuid.New(), "memoryId": memoryID, "text": text})
}

// CreateComment posts a comment and returns it.
func (c *Client) CreateComment(memoryID uuid.UUID, text string) api.Comment {
	c.Server.t.Helper()
	return Decode[api.Comment](c.PostComment(memoryID, text))
}

// ListComments returns a memory's comments.
func (c *Client) ListComments(memoryID uuid.UUID) []api.Comment {
	c.Server.t.Helper()
	return Decode[api.ListComments200JSONResponse](c.Send(http.MethodGet, "/comments?memoryId="+memoryID.String(), nil)).Comments
}

// CreateExport returns POST /exports.
func (c *Client) CreateExport() api.CreateExport200JSONResponse {
	c.Server.t.Helper()
	return Decode[api.CreateExport200JSONResponse](c.Send(http.MethodPost, "/exports", nil))
}

func mergeFields(defaults, fields JSON) JSON {
	maps.Copy(defaults, fields)
	return defaults
}
