package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"twofoil/server/internal/store"
)

func (h *handlers) ListAlbumCountries(ctx context.Context, _ ListAlbumCountriesRequestObject) (ListAlbumCountriesResponseObject, error) {
	countries, err := h.Store.ListAlbumCountries(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	response := ListAlbumCountries200JSONResponse{Countries: make([]AlbumCountry, len(countries))}
	for index, country := range countries {
		coverURL, err := h.signOptionalDownload(ctx, country.CoverKey)
		if err != nil {
			return nil, err
		}
		response.Countries[index] = AlbumCountry{
			Iso2:        country.Iso2,
			MemoryCount: country.MemoryCount,
			TripCount:   country.TripCount,
			CoverKey:    toNullable(country.CoverKey),
			CoverURL:    coverURL,
		}
	}
	return response, nil
}

func (h *handlers) ListMemories(ctx context.Context, request ListMemoriesRequestObject) (ListMemoriesResponseObject, error) {
	page, err := h.Store.ListMemories(ctx, getCaller(ctx), request.Params.Iso2, getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	response := ListMemories200JSONResponse{Memories: make([]Memory, len(page.Memories)), NextCursor: toNullable(page.NextCursor)}
	for index, memory := range page.Memories {
		if response.Memories[index], err = h.toMemory(ctx, memory); err != nil {
			return nil, err
		}
	}
	return response, nil
}

func (h *handlers) CreateMemory(ctx context.Context, request CreateMemoryRequestObject) (CreateMemoryResponseObject, error) {
	caller, body := getCaller(ctx), request.Body
	if err := caller.CheckCouple(body.CoupleID); err != nil {
		return nil, err
	}
	if err := h.checkObjectStored(ctx, &body.MediaKey, "mediaKey"); err != nil {
		return nil, err
	}
	if err := h.checkObjectStored(ctx, toPointer(body.ThumbnailKey), "thumbnailKey"); err != nil {
		return nil, err
	}
	stored, err := h.Store.CreateMemory(ctx, caller, store.Memory{
		ID:            body.ID,
		Iso2:          body.Iso2,
		MemoryDetails: store.MemoryDetails{Caption: toTrimmedText(body.Caption), TripID: toPointer(body.TripID)},
		Kind:          store.MediaKind(body.Kind),
		MediaKey:      body.MediaKey,
		ThumbnailKey:  toPointer(body.ThumbnailKey),
		DurationSec:   toPointer(body.DurationSec),
		Width:         toPointer(body.Width),
		Height:        toPointer(body.Height),
		Waveform:      toPointer(body.Waveform),
		TakenAt:       toDatePointer(body.TakenAt),
		PostedOn:      getOrZero(body.PostedOn).Time,
	})
	if err != nil {
		return nil, err
	}
	memory, err := h.toMemory(ctx, stored)
	return CreateMemory201JSONResponse{MemoryJSONResponse(memory)}, err
}

func (h *handlers) GetMemory(ctx context.Context, request GetMemoryRequestObject) (GetMemoryResponseObject, error) {
	stored, err := h.Store.GetMemory(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	memory, err := h.toMemory(ctx, stored)
	return GetMemory200JSONResponse{MemoryJSONResponse(memory)}, err
}

func (h *handlers) UpdateMemory(ctx context.Context, request UpdateMemoryRequestObject) (UpdateMemoryResponseObject, error) {
	stored, err := h.Store.UpdateMemory(ctx, getCaller(ctx), request.ID, func(details *store.MemoryDetails) {
		assignIfSpecified(&details.Caption, request.Body.Caption, toTrimmedText)
		assignIfSpecified(&details.TripID, request.Body.TripID, toPointer)
	})
	if err != nil {
		return nil, err
	}
	memory, err := h.toMemory(ctx, stored)
	return UpdateMemory200JSONResponse{MemoryJSONResponse(memory)}, err
}

func (h *handlers) DeleteMemory(ctx context.Context, request DeleteMemoryRequestObject) (DeleteMemoryResponseObject, error) {
	return DeleteMemory204Response{}, h.Store.DeleteMemory(ctx, getCaller(ctx), request.ID)
}

func (h *handlers) toMemory(ctx context.Context, memory store.Memory) (Memory, error) {
	thumbnailURL, err := h.signOptionalDownload(ctx, memory.ThumbnailKey)
	return Memory{
		ID:           memory.ID,
		Iso2:         memory.Iso2,
		TripID:       toNullable(memory.TripID),
		TripTitle:    toNullable(memory.TripTitle),
		AuthorID:     memory.AuthorID,
		Kind:         MemoryKind(memory.Kind),
		MediaKey:     memory.MediaKey,
		ContentType:  memory.ContentType,
		ThumbnailKey: toNullable(memory.ThumbnailKey),
		ThumbnailURL: thumbnailURL,
		DurationSec:  toNullable(memory.DurationSec),
		Width:        toNullable(memory.Width),
		Height:       toNullable(memory.Height),
		Waveform:     toNullable(memory.Waveform),
		Caption:      toNullable(memory.Caption),
		TakenAt:      toNullableDate(memory.TakenAt),
		TimelineDate: types.Date{Time: memory.TimelineDate},
		CommentCount: memory.CommentCount,
		CreatedAt:    memory.CreatedAt,
	}, err
}
