package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

var errCommentedMemoryNotFound = apperror.New(apperror.NotFound, "memoryId does not identify a memory of the caller's couple")

// Comment is a partner's text under a memory.
type Comment struct {
	ID        uuid.UUID
	MemoryID  uuid.UUID
	AuthorID  uuid.UUID
	Text      string
	CreatedAt time.Time
}

// ListComments returns a memory's comments, oldest first.
func (s *Store) ListComments(ctx context.Context, caller Caller, memoryID uuid.UUID) ([]Comment, error) {
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return nil, err
	}
	if _, err := requireOne(ctx, queryMemory(s.db, coupleID, memoryID), errCommentedMemoryNotFound); err != nil {
		return nil, err
	}
	return gorm.G[Comment](s.db).Where("memory_id = ?", memoryID).Order("created_at, id").Find(ctx)
}

// CreateComment adds a comment and notifies the partner. Repeating it returns the stored comment.
func (s *Store) CreateComment(ctx context.Context, caller Caller, comment Comment) (Comment, error) {
	err := s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		memory, err := requireOne(ctx, queryMemory(tx.db, tx.coupleID, comment.MemoryID), errCommentedMemoryNotFound)
		if err != nil {
			return err
		}
		stored, err := findOne(ctx, gorm.G[Comment](tx.db).
			Where("id = ? AND memory_id = ? AND author_id = ?", comment.ID, memory.ID, caller.UserID))
		if err != nil {
			return err
		}
		if stored != nil {
			comment = *stored
			return nil
		}
		comment.AuthorID, comment.CreatedAt = caller.UserID, tx.now
		if err := insertWithClientID(ctx, tx.transaction, &comment); err != nil {
			return err
		}
		tx.invalidateForCouple(ResourceComments, ResourceMemories)
		notification := Notification{Type: NotificationComment, Iso2: memory.Iso2, MemoryID: &memory.ID, CommentID: &comment.ID}
		return tx.notifyUsers(ctx, notification, tx.partnerID)
	})
	return comment, err
}

// DeleteComment deletes the caller's own comment with its unread notification.
func (s *Store) DeleteComment(ctx context.Context, caller Caller, id uuid.UUID) error {
	return s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		comment, err := requireOne(ctx, gorm.G[Comment](tx.db).Where(
			"id = ? AND (SELECT couple_id FROM memories WHERE memories.id = comments.memory_id) = ?", id, tx.coupleID,
		), apperror.New(apperror.NotFound, "id does not identify a comment of the caller's couple"))
		if err != nil {
			return err
		}
		if comment.AuthorID != caller.UserID {
			return apperror.New(apperror.Forbidden, "only the author may delete a comment")
		}
		tx.invalidateForCouple(ResourceComments, ResourceMemories)
		_, err = gorm.G[Comment](tx.db).Where("id = ?", id).Delete(ctx)
		return err
	})
}
