package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
)

func TestCommentNotifiesPartnerWithItsMemory(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	memoryID := ana.CreatePhoto(nil).ID
	ben.CreateComment(memoryID, "Lovely")
	require.Equal(t, []string{"comment IT"}, ana.SummarizeNotifications())
	assert.Equal(t, &memoryID, ana.ListNotifications()[0].Payload.MemoryID)
	assert.Empty(t, ben.ListNotifications())
}

func TestCommentsAreCountedAndListedOldestFirst(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	memoryID := ana.CreatePhoto(nil).ID
	ben.CreateComment(memoryID, "First")
	server.Clock.Advance(time.Second)
	ana.CreateComment(memoryID, "Second")
	comments := ana.ListComments(memoryID)
	require.Len(t, comments, 2)
	assert.Equal(t, []string{"First", "Second"}, []string{comments[0].Text, comments[1].Text})
	assert.Equal(t, 2, ana.GetMemory(memoryID).CommentCount)
}

func TestRepeatedCommentPostCreatesOneCommentAndNotification(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	memoryID := ana.CreatePhoto(nil).ID
	body := JSON{"id": uuid.New(), "memoryId": memoryID, "text": "Lovely"}
	assert.Equal(t, map[int]int{201: 4}, countStatuses(repeatConcurrently(4, func() Response { return ben.Send("POST", "/comments", body) })))
	assert.Len(t, ana.ListComments(memoryID), 1)
	assert.Len(t, ana.ListNotifications(), 1)
}

func TestPartnerCannotDeleteComment(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	comment := ben.CreateComment(ana.CreatePhoto(nil).ID, "Lovely")
	ana.Send("DELETE", "/comments/"+comment.ID.String(), nil).RequireError(403, api.ErrorCodeForbidden)
}

func TestDeletingCommentDeletesItsUnreadNotification(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	comment := ben.CreateComment(ana.CreatePhoto(nil).ID, "Lovely")
	ben.Send("DELETE", "/comments/"+comment.ID.String(), nil).RequireSuccess()
	assert.Empty(t, ana.ListComments(comment.MemoryID))
	assert.Empty(t, ana.ListNotifications())
}
