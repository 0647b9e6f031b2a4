package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

const memoryColumns = `memories.*,
	(SELECT content_type FROM uploads WHERE uploads.key = memories.media_key) AS content_type,
	(SELECT title FROM trips WHERE trips.id = memories.trip_id) AS trip_title,
	(SELECT count(*) FROM comments WHERE comments.memory_id = memories.id) AS comment_count`

var errMemoryNotFound = apperror.New(apperror.NotFound, "id does not identify a memory of the caller's couple")

// MemoryDetails holds the fields of a memory that its author edits.
type MemoryDetails struct {
	Caption *string
	TripID  *uuid.UUID
}

// Memory is a photo, video or voice note.
type Memory struct {
	ID       uuid.UUID
	CoupleID uuid.UUID
	Iso2     string
	AuthorID uuid.UUID
	MemoryDetails
	Kind         MediaKind
	MediaKey     uuid.UUID
	ThumbnailKey *uuid.UUID
	DurationSec  *int32
	Width        *int32
	Height       *int32
	Waveform     *[]int32 `gorm:"serializer:json"`
	TakenAt      *time.Time
	PostedOn     time.Time
	TimelineDate time.Time
	CreatedAt    time.Time

	// These come from other tables, through memoryColumns.
	ContentType  string  `gorm:"->"`
	TripTitle    *string `gorm:"->"`
	CommentCount int     `gorm:"->"`
}

// GetMemory returns a memory of the caller's couple.
func (s *Store) GetMemory(ctx context.Context, caller Caller, id uuid.UUID) (Memory, error) {
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return Memory{}, err
	}
	return requireOne(ctx, queryMemory(s.db, coupleID, id), errMemoryNotFound)
}

// CreateMemory posts the caller's uploads to an open country. Repeating it returns the stored memory.
// A PostedOn that is zero or in the future is replaced with today in UTC.
func (s *Store) CreateMemory(ctx context.Context, caller Caller, memory Memory) (Memory, error) {
	maxDurationSec := mediaLimits[memory.Kind].maxDurationSec
	if memory.Kind == KindPhoto {
		memory.DurationSec = nil
	}
	if memory.DurationSec != nil && *memory.DurationSec > maxDurationSec {
		return Memory{}, apperror.New(apperror.FileTooLarge, "durationSec: must be at most %d for kind %s", maxDurationSec, memory.Kind)
	}
	err := s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		query := queryMemory(tx.db, tx.coupleID, memory.ID).Where("author_id = ?", caller.UserID)
		stored, err := findOne(ctx, query)
		if err != nil {
			return err
		}
		if stored != nil {
			memory = *stored
			return nil
		}
		if err := tx.insertMemory(ctx, memory); err != nil {
			return err
		}
		memory, err = query.Take(ctx)
		return err
	})
	return memory, err
}

// UpdateMemory applies a change to the caller's own memory.
func (s *Store) UpdateMemory(ctx context.Context, caller Caller, id uuid.UUID, applyChange func(*MemoryDetails)) (Memory, error) {
	var memory Memory
	err := s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) (err error) {
		if memory, err = tx.getOwnMemory(ctx, id); err != nil {
			return err
		}
		applyChange(&memory.MemoryDetails)
		if err := tx.applyTrip(ctx, &memory); err != nil {
			return err
		}
		tx.invalidateForCouple(ResourceMemories)
		_, err = gorm.G[Memory](tx.db).Where("id = ?", id).Select("caption", "trip_id", "timeline_date").Updates(ctx, memory)
		return err
	})
	return memory, err
}

// DeleteMemory deletes the caller's own memory with its comments and files.
func (s *Store) DeleteMemory(ctx context.Context, caller Caller, id uuid.UUID) error {
	return s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		memory, err := tx.getOwnMemory(ctx, id)
		if err != nil {
			return err
		}
		tx.invalidateForCouple(ResourceMemories)
		// The deletion cascades from the uploads to the memory, its comments and its notifications.
		_, err = gorm.G[Upload](tx.db).Where("key IN (?, ?)", memory.MediaKey, memory.ThumbnailKey).Delete(ctx)
		return err
	})
}

func queryMemory(db *gorm.DB, coupleID, id uuid.UUID) gorm.ChainInterface[Memory] {
	return gorm.G[Memory](db).Select(memoryColumns).Where("id = ? AND couple_id = ?", id, coupleID)
}

func (tx coupleTransaction) getOwnMemory(ctx context.Context, id uuid.UUID) (Memory, error) {
	memory, err := requireOne(ctx, queryMemory(tx.db, tx.coupleID, id), errMemoryNotFound)
	if err == nil && memory.AuthorID != tx.caller.UserID {
		return Memory{}, apperror.New(apperror.Forbidden, "only the author may change a memory")
	}
	return memory, err
}

func (tx coupleTransaction) insertMemory(ctx context.Context, memory Memory) error {
	if err := tx.checkCountryOpen(ctx, memory.Iso2); err != nil {
		return err
	}
	memory.CoupleID, memory.AuthorID, memory.CreatedAt = tx.coupleID, tx.caller.UserID, tx.now
	if memory.PostedOn.IsZero() || memory.PostedOn.After(getLatestCurrentDate(tx.now)) {
		memory.PostedOn = getUTCDate(tx.now)
	}
	if err := tx.applyTrip(ctx, &memory); err != nil {
		return err
	}
	upload := Upload{Key: memory.MediaKey, UserID: memory.AuthorID, CoupleID: &tx.coupleID, Kind: memory.Kind}
	if err := tx.attachUpload(ctx, upload, "mediaKey"); err != nil {
		return err
	}
	if memory.ThumbnailKey != nil {
		upload.Key, upload.Kind = *memory.ThumbnailKey, KindThumbnail
		if err := tx.attachUpload(ctx, upload, "thumbnailKey"); err != nil {
			return err
		}
	}
	tx.invalidateForCouple(ResourceMemories)
	return insertWithClientID(ctx, tx.transaction, &memory)
}

// applyTrip sets the fields that depend on memory.TripID.
func (tx coupleTransaction) applyTrip(ctx context.Context, memory *Memory) error {
	if memory.TripID == nil {
		memory.TimelineDate, memory.TripTitle = memory.PostedOn, nil
		return nil
	}
	trip, err := requireOne(ctx, tx.queryTrip(*memory.TripID).Where("iso2 = ?", memory.Iso2),
		apperror.New(apperror.TripMissing, "tripId does not identify a trip of iso2 %s", memory.Iso2))
	memory.TimelineDate, memory.TripTitle = trip.StartDate, trip.Title
	return err
}
