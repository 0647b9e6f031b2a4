package store

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"twofoil/server/internal/apperror"
)

// MemoryPageSize is the number of memories in a full page.
const MemoryPageSize = 60

const timelineOrder = "timeline_date DESC, created_at DESC, id DESC"

// MemoryPage is a part of the timeline. NextCursor is nil on the last page.
type MemoryPage struct {
	Memories   []Memory
	NextCursor *string
}

// memoryCursor is the sort key of the last memory of the previous page.
type memoryCursor struct {
	TimelineDate time.Time `json:"d"`
	CreatedAt    time.Time `json:"t"`
	ID           uuid.UUID `json:"id"`
}

// ListMemories returns the page after cursor, or the first if it is empty. A nil iso2 selects every country.
func (s *Store) ListMemories(ctx context.Context, caller Caller, iso2 *string, cursor string) (MemoryPage, error) {
	query, err := filterByCountry[Memory](s.db, caller, iso2)
	if err != nil {
		return MemoryPage{}, err
	}
	if cursor != "" {
		key, err := decodeCursor(cursor)
		if err != nil {
			return MemoryPage{}, apperror.New(apperror.InvalidRequest, "cursor: must be the nextCursor of a page")
		}
		query = query.Where("(timeline_date, created_at, id) < (?, ?, ?)", key.TimelineDate, key.CreatedAt, key.ID)
	}
	memories, err := query.Select(memoryColumns).Order(timelineOrder).Limit(MemoryPageSize + 1).Find(ctx)
	if err != nil || len(memories) <= MemoryPageSize {
		return MemoryPage{Memories: memories}, err
	}
	nextCursor, err := encodeCursor(memories[MemoryPageSize-1])
	return MemoryPage{Memories: memories[:MemoryPageSize], NextCursor: &nextCursor}, err
}

func encodeCursor(memory Memory) (string, error) {
	data, err := json.Marshal(memoryCursor{TimelineDate: memory.TimelineDate, CreatedAt: memory.CreatedAt, ID: memory.ID})
	return base64.RawURLEncoding.EncodeToString(data), err
}

func decodeCursor(cursor string) (memoryCursor, error) {
	var key memoryCursor
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return key, err
	}
	err = json.Unmarshal(data, &key)
	return key, err
}
