package api

import (
	"context"
	"mime"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/media"
	"twofoil/server/internal/store"
)

func (h *handlers) CreateUploadURL(ctx context.Context, request CreateUploadURLRequestObject) (CreateUploadURLResponseObject, error) {
	caller, body := getCaller(ctx), request.Body
	if body.CoupleID != nil && body.Kind != UploadKindAvatar {
		if err := caller.CheckCouple(*body.CoupleID); err != nil {
			return nil, err
		}
	}
	// Recorders add parameters, as in "audio/webm;codecs=opus".
	contentType, _, err := mime.ParseMediaType(body.ContentType)
	if err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "contentType: must be a media type")
	}
	upload, err := h.Store.CreateUpload(ctx, caller, store.MediaKind(body.Kind), contentType, body.SizeBytes)
	if err != nil {
		return nil, err
	}
	signed, err := h.Storage.SignUpload(ctx, upload.Key, upload.ContentType, upload.SizeBytes, media.UploadURLLifetime)
	return CreateUploadURL200JSONResponse{MediaKey: upload.Key, URL: signed.URL, Headers: signed.Headers}, err
}

func (h *handlers) GetMediaURL(ctx context.Context, request GetMediaURLRequestObject) (GetMediaURLResponseObject, error) {
	if err := h.Store.CheckMediaAccess(ctx, getCaller(ctx), request.Key); err != nil {
		return nil, err
	}
	expiresAt := h.Now().Add(media.DownloadURLLifetime)
	url, err := h.Storage.SignDownload(ctx, request.Key, media.DownloadURLLifetime)
	return GetMediaURL200JSONResponse{URL: url, ExpiresAt: expiresAt}, err
}

// checkObjectStored fails if key is the caller's unattached upload and its object is not complete.
// It runs outside the transaction that attaches the upload, which refuses every other unusable key.
func (h *handlers) checkObjectStored(ctx context.Context, key *uuid.UUID, field string) error {
	if key == nil {
		return nil
	}
	upload, err := h.Store.FindUnattachedUpload(ctx, getCaller(ctx), *key)
	if upload == nil {
		return err
	}
	isStored, err := h.Storage.HasObject(ctx, upload.Key, upload.SizeBytes)
	if err == nil && !isStored {
		return store.NewUploadMissingError(field)
	}
	return err
}

func (h *handlers) signOptionalDownload(ctx context.Context, key *uuid.UUID) (nullable.Nullable[string], error) {
	if key == nil {
		return nullable.NewNullNullable[string](), nil
	}
	url, err := h.Storage.SignDownload(ctx, *key, media.DownloadURLLifetime)
	return nullable.NewNullableWithValue(url), err
}
