package store

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// UnattachedUploadLifetime is how long an upload waits for a memory or profile to use it.
const UnattachedUploadLifetime = 24 * time.Hour

const mebibyte = 1 << 20

// MediaKind is the purpose of a file. The first three are also the kinds of memory.
type MediaKind string

// The values of UploadKind in openapi.yaml.
const (
	KindPhoto     MediaKind = "photo"
	KindVideo     MediaKind = "video"
	KindVoice     MediaKind = "voice"
	KindThumbnail MediaKind = "thumbnail"
	KindAvatar    MediaKind = "avatar"
)

type mediaLimit struct {
	maxSizeBytes   int64
	maxDurationSec int32
	contentTypes   []string
}

// mediaLimits repeats UploadKind.x-limits in openapi.yaml, and a test keeps them equal.
var mediaLimits = map[MediaKind]mediaLimit{
	KindPhoto:     {maxSizeBytes: 20 * mebibyte, contentTypes: []string{"image/jpeg"}},
	KindVideo:     {maxSizeBytes: 200 * mebibyte, maxDurationSec: 60, contentTypes: []string{"video/mp4", "video/quicktime", "video/webm"}},
	KindVoice:     {maxSizeBytes: 20 * mebibyte, maxDurationSec: 300, contentTypes: []string{"audio/mp4", "audio/webm"}},
	KindThumbnail: {maxSizeBytes: 1 * mebibyte, contentTypes: []string{"image/jpeg"}},
	KindAvatar:    {maxSizeBytes: 2 * mebibyte, contentTypes: []string{"image/jpeg"}},
}

// Upload tracks one stored object from the signing of its URL. Deleting the row deletes the object.
type Upload struct {
	Key         uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID
	CoupleID    *uuid.UUID
	Kind        MediaKind
	ContentType string
	SizeBytes   int64
	IsAttached  bool
	CreatedAt   time.Time
}

// NewUploadMissingError reports that the key in a request's field cannot be used.
func NewUploadMissingError(field string) error {
	return apperror.New(apperror.UploadMissing, "%s does not identify a completed, unused upload of this kind", field)
}

// CreateUpload reserves a key and, for every kind but an avatar, a share of the couple's quota.
func (s *Store) CreateUpload(ctx context.Context, caller Caller, kind MediaKind, contentType string, sizeBytes int64) (Upload, error) {
	limit := mediaLimits[kind]
	if !slices.Contains(limit.contentTypes, contentType) {
		return Upload{}, apperror.New(apperror.InvalidRequest, "contentType: must be one of %v for kind %s", limit.contentTypes, kind)
	}
	if sizeBytes > limit.maxSizeBytes {
		return Upload{}, apperror.New(apperror.FileTooLarge, "sizeBytes: must be at most %d for kind %s", limit.maxSizeBytes, kind)
	}
	upload := Upload{Key: uuid.New(), UserID: caller.UserID, Kind: kind, ContentType: contentType, SizeBytes: sizeBytes}
	var err error
	if kind == KindAvatar {
		err = s.insertAvatarUpload(ctx, &upload)
	} else {
		err = s.insertAlbumUpload(ctx, caller, &upload)
	}
	return upload, err
}

func (s *Store) insertAvatarUpload(ctx context.Context, upload *Upload) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		if _, err := tx.lockUser(ctx, upload.UserID); err != nil {
			return err
		}
		if err := s.consumeRateLimit(ctx, tx.db, avatarUploadLimit, upload.UserID.String()); err != nil {
			return err
		}
		return gorm.G[Upload](tx.db).Create(ctx, upload)
	})
}

func (s *Store) insertAlbumUpload(ctx context.Context, caller Caller, upload *Upload) error {
	return s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		var usedBytes int64
		err := tx.db.Raw("SELECT coalesce(sum(size_bytes), 0) FROM uploads WHERE couple_id = ?", tx.coupleID).Scan(&usedBytes).Error
		if err != nil {
			return err
		}
		if usedBytes+upload.SizeBytes > s.options.CoupleQuotaBytes {
			return apperror.New(apperror.QuotaExceeded, "sizeBytes: exceeds the couple's quota of %d bytes", s.options.CoupleQuotaBytes)
		}
		upload.CoupleID = &tx.coupleID
		return gorm.G[Upload](tx.db).Create(ctx, upload)
	})
}

// FindUnattachedUpload returns the caller's upload, or nil if it is unknown or already in use.
func (s *Store) FindUnattachedUpload(ctx context.Context, caller Caller, key uuid.UUID) (*Upload, error) {
	return findOne(ctx, gorm.G[Upload](s.db).Where("key = ? AND user_id = ? AND NOT is_attached", key, caller.UserID))
}

// CheckMediaAccess fails unless key belongs to a memory of the caller's couple, or is the avatar of
// the caller or their partner.
func (s *Store) CheckMediaAccess(ctx context.Context, caller Caller, key uuid.UUID) error {
	_, err := requireOne(ctx, gorm.G[Upload](s.db).Where("key = ? AND is_attached", key).Where(
		"couple_id = ? OR (kind = 'avatar' AND user_id IN (SELECT id FROM users WHERE id = ? OR couple_id = ?))",
		caller.ActiveCoupleID, caller.UserID, caller.ActiveCoupleID,
	), apperror.New(apperror.NotFound, "key does not identify media of the caller's couple"))
	return err
}

// attachUpload consumes the unexpired upload that has the Key, UserID, CoupleID and Kind of expected.
func (tx *transaction) attachUpload(ctx context.Context, expected Upload, field string) error {
	rowCount, err := gorm.G[Upload](tx.db).
		Where("key = ? AND user_id = ? AND couple_id IS NOT DISTINCT FROM ? AND kind = ?",
			expected.Key, expected.UserID, expected.CoupleID, expected.Kind).
		Where("NOT is_attached AND created_at > ?", tx.now.Add(-UnattachedUploadLifetime)).
		Update(ctx, "is_attached", true)
	if err == nil && rowCount == 0 {
		return NewUploadMissingError(field)
	}
	return err
}
