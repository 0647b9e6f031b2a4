package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"twofoil/server/internal/store"
)

func (h *handlers) ListTrips(ctx context.Context, request ListTripsRequestObject) (ListTripsResponseObject, error) {
	trips, err := h.Store.ListTrips(ctx, getCaller(ctx), request.Params.Iso2)
	return ListTrips200JSONResponse{Trips: convertSlice(trips, toTrip)}, err
}

func (h *handlers) CreateTrip(ctx context.Context, request CreateTripRequestObject) (CreateTripResponseObject, error) {
	caller, body := getCaller(ctx), request.Body
	if err := caller.CheckCouple(body.CoupleID); err != nil {
		return nil, err
	}
	trip, err := h.Store.CreateTrip(ctx, caller, store.Trip{ID: body.ID, Iso2: body.Iso2, TripDetails: store.TripDetails{
		Title:     toTrimmedText(body.Title),
		StartDate: body.StartDate.Time,
		EndDate:   toDatePointer(body.EndDate),
		Note:      toTrimmedText(body.Note),
	}})
	return CreateTrip201JSONResponse{TripJSONResponse(toTrip(trip))}, err
}

func (h *handlers) UpdateTrip(ctx context.Context, request UpdateTripRequestObject) (UpdateTripResponseObject, error) {
	body := request.Body
	trip, err := h.Store.UpdateTrip(ctx, getCaller(ctx), request.ID, func(details *store.TripDetails) {
		if body.StartDate != nil {
			details.StartDate = body.StartDate.Time
		}
		assignIfSpecified(&details.EndDate, body.EndDate, toDatePointer)
		assignIfSpecified(&details.Title, body.Title, toTrimmedText)
		assignIfSpecified(&details.Note, body.Note, toTrimmedText)
	})
	return UpdateTrip200JSONResponse{TripJSONResponse(toTrip(trip))}, err
}

func (h *handlers) DeleteTrip(ctx context.Context, request DeleteTripRequestObject) (DeleteTripResponseObject, error) {
	return DeleteTrip204Response{}, h.Store.DeleteTrip(ctx, getCaller(ctx), request.ID)
}

func toTrip(trip store.Trip) Trip {
	return Trip{
		ID:        trip.ID,
		Iso2:      trip.Iso2,
		Title:     toNullable(trip.Title),
		StartDate: types.Date{Time: trip.StartDate},
		EndDate:   toNullableDate(trip.EndDate),
		Note:      toNullable(trip.Note),
		CreatedBy: trip.CreatedBy,
	}
}
