package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// AlbumCountry summarizes an open country. CoverKey is its latest thumbnail.
type AlbumCountry struct {
	Iso2        string
	OpenedAt    time.Time
	MemoryCount int
	TripCount   int
	CoverKey    *uuid.UUID
}

// Album is everything that a couple can export.
type Album struct {
	Couple    Couple
	Members   []User
	Countries []AlbumCountry
	Trips     []Trip
	Memories  []Memory
	Comments  []Comment
}

// ListAlbumCountries returns the couple's open countries, latest opened first.
func (s *Store) ListAlbumCountries(ctx context.Context, caller Caller) ([]AlbumCountry, error) {
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return nil, err
	}
	return listAlbumCountries(ctx, s.db, coupleID)
}

// GetAlbumSizeBytes returns the size of the couple's memories without their thumbnails.
func (s *Store) GetAlbumSizeBytes(ctx context.Context, caller Caller) (int64, error) {
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return 0, err
	}
	var sizeBytes int64
	err = s.db.WithContext(ctx).Raw(`
		SELECT coalesce(sum(size_bytes), 0) FROM uploads
		WHERE couple_id = ? AND is_attached AND kind <> 'thumbnail'`, coupleID).Scan(&sizeBytes).Error
	return sizeBytes, err
}

// ExportAlbum counts one download, and reads the couple's album from one snapshot, oldest first.
func (s *Store) ExportAlbum(ctx context.Context, caller Caller) (Album, error) {
	var album Album
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return album, err
	}
	if err := s.consumeRateLimit(ctx, s.db, exportDownloadLimit, caller.UserID.String()); err != nil {
		return album, err
	}
	err = s.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		album.Couple, err = requireOne(ctx, gorm.G[Couple](db).Where("id = ? AND status = 'active'", coupleID), errCoupleRequired)
		if err != nil {
			return err
		}
		if album.Members, err = gorm.G[User](db).Where("couple_id = ?", coupleID).Order("created_at, id").Find(ctx); err != nil {
			return err
		}
		if album.Countries, err = listAlbumCountries(ctx, db, coupleID); err != nil {
			return err
		}
		if album.Trips, err = gorm.G[Trip](db).Where("couple_id = ?", coupleID).Order("start_date, id").Find(ctx); err != nil {
			return err
		}
		album.Memories, err = gorm.G[Memory](db).Select(memoryColumns).Where("couple_id = ?", coupleID).
			Order("timeline_date, created_at, id").Find(ctx)
		if err != nil {
			return err
		}
		album.Comments, err = gorm.G[Comment](db).Where("memory_id IN (SELECT id FROM memories WHERE couple_id = ?)", coupleID).
			Order("created_at, id").Find(ctx)
		return err
	}, snapshotOptions)
	return album, err
}

func listAlbumCountries(ctx context.Context, db *gorm.DB, coupleID uuid.UUID) ([]AlbumCountry, error) {
	return gorm.G[AlbumCountry](db).Raw(`
		SELECT iso2, opened_at,
			(SELECT count(*) FROM memories WHERE couple_id = country.couple_id AND iso2 = country.iso2) AS memory_count,
			(SELECT count(*) FROM trips WHERE couple_id = country.couple_id AND iso2 = country.iso2) AS trip_count,
			(SELECT thumbnail_key FROM memories
				WHERE couple_id = country.couple_id AND iso2 = country.iso2 AND thumbnail_key IS NOT NULL
				ORDER BY `+timelineOrder+` LIMIT 1) AS cover_key
		FROM (
			SELECT couple_id, iso2, max(finished_at) AS opened_at FROM scratches
			WHERE couple_id = ? GROUP BY couple_id, iso2 HAVING count(finished_at) = 2
		) AS country
		ORDER BY opened_at DESC, iso2`, coupleID).Find(ctx)
}
