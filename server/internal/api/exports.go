package api

import (
	"context"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"

	"twofoil/server/internal/archive"
	"twofoil/server/internal/store"
	"twofoil/server/internal/token"
)

const (
	// ExportLinkLifetime is the time in which a download has to start.
	ExportLinkLifetime = 10 * time.Minute
	exportWriteTimeout = time.Minute
)

func (h *handlers) CreateExport(ctx context.Context, _ CreateExportRequestObject) (CreateExportResponseObject, error) {
	caller := getCaller(ctx)
	sizeBytes, err := h.Store.GetAlbumSizeBytes(ctx, caller)
	if err != nil {
		return nil, err
	}
	expiresAt := h.Now().Add(ExportLinkLifetime)
	claims := token.Claims{SessionID: caller.SessionID, UserID: caller.UserID, CoupleID: *caller.ActiveCoupleID}
	signedToken, err := h.Signer.Sign(token.ExportAudience, claims, expiresAt)
	if err != nil {
		return nil, err
	}
	link, err := url.JoinPath(h.config.PublicURL, "exports", signedToken)
	return CreateExport200JSONResponse{URL: link, ExpiresAt: expiresAt, MediaSizeBytes: sizeBytes}, err
}

func (h *handlers) DownloadExport(ctx context.Context, request DownloadExportRequestObject) (DownloadExportResponseObject, error) {
	claims, err := h.Signer.Verify(token.ExportAudience, request.Token)
	if err != nil {
		return nil, err
	}
	caller, err := h.authorizeExport(ctx, claims)
	if err != nil {
		return nil, err
	}
	album, err := h.Store.ExportAlbum(ctx, caller)
	if err != nil {
		return nil, err
	}
	openObject := func(key uuid.UUID) (io.ReadCloser, error) {
		// A download can take long, so signing out or unpairing also stops it between files.
		if _, err := h.authorizeExport(ctx, claims); err != nil {
			return nil, err
		}
		return h.Storage.OpenObject(ctx, key)
	}
	return exportResponse(func(output io.Writer) error { return archive.WriteAlbum(output, album, h.Now(), openObject) }), nil
}

func (h *handlers) authorizeExport(ctx context.Context, claims token.Claims) (store.Caller, error) {
	caller, err := h.Store.GetCaller(ctx, claims.SessionID)
	if err != nil {
		return caller, err
	}
	return caller, caller.CheckCouple(claims.CoupleID)
}

// exportResponse writes the ZIP straight to the connection.
type exportResponse func(output io.Writer) error

func (writeZIP exportResponse) VisitDownloadExportResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="Twofoil memories.zip"`)
	return writeZIP(deadlineWriter{writer})
}

// deadlineWriter replaces the server's write timeout for the response with one for each write.
type deadlineWriter struct{ writer http.ResponseWriter }

func (d deadlineWriter) Write(data []byte) (int, error) {
	if err := http.NewResponseController(d.writer).SetWriteDeadline(time.Now().Add(exportWriteTimeout)); err != nil {
		return 0, err
	}
	return d.writer.Write(data)
}
